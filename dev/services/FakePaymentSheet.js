import { useSyncExternalStore } from 'react';
import { object, string } from 'yup';

import BottomSheet from '../../src/components/BottomSheet';
import FormSubmitButton from '../../src/components/FormSubmitButton';
import FormTextField from '../../src/components/FormTextField';
import Notice from '../../src/components/Notice';
import { ServicesContext } from '../../src/context/ServicesContext';
import { useApiForm } from '../../src/hooks/useApiForm';
import { formatCents } from '../../src/utils/money';

// The sheet renders outside App, and useApiForm needs this service.
const SHEET_SERVICES = { crashReporter: { reportError: console.error } };

const CARD_NUMBER_MESSAGE = 'Enter the 13 to 19 digits of a card number.';

const VALIDATION_SCHEMA = object({
  cardNumber: string()
    .transform((text) => text.replace(/[\s-]/g, ''))
    .required(CARD_NUMBER_MESSAGE)
    .matches(/^\d{13,19}$/, CARD_NUMBER_MESSAGE),
});

const CardForm = ({ amountCents, onSubmit }) => {
  const form = useApiForm({
    initialValues: { cardNumber: '4242 4242 4242 4242' },
    validationSchema: VALIDATION_SCHEMA,
    onSubmit: ({ cardNumber }) => onSubmit(cardNumber),
  });
  return (
    <>
      <Notice
        icon="flask-outline"
        message="This is a test payment, and no money moves. 4000 0000 0000 0002 is declined, and any other number is accepted."
      />
      <FormTextField
        selectTextOnFocus
        form={form}
        name="cardNumber"
        label="Card number"
        autoComplete="off"
        inputMode="numeric"
      />
      <FormSubmitButton form={form} icon="lock" label={`Pay ${formatCents(amountCents)}`} />
    </>
  );
};

/** Stands in for Stripe's PaymentSheet. */
const FakePaymentSheet = ({ payment }) => {
  const request = useSyncExternalStore(payment.subscribe, payment.getRequest);
  if (!request) return null;
  return (
    <BottomSheet title="Card payment" onDismiss={payment.dismissSheet}>
      <ServicesContext value={SHEET_SERVICES}>
        <CardForm amountCents={request.amountCents} onSubmit={payment.submitCard} />
      </ServicesContext>
    </BottomSheet>
  );
};

export default FakePaymentSheet;
