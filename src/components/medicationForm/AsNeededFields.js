import { useNextField } from '../../hooks/useNextField';
import AppText from '../AppText';
import FormTextField from '../FormTextField';

const AsNeededFields = ({ form }) => {
  const [doseCountRef, intervalFieldProps] = useNextField();
  return (
    <>
      <AppText variant="secondary">
        No reminders. We’ll warn you before a dose breaks these limits, so match them to the label.
      </AppText>
      <FormTextField
        form={form}
        name="minIntervalHours"
        label="Hours between doses, at least"
        placeholder="If the label says"
        inputMode="decimal"
        autoComplete="off"
        {...intervalFieldProps}
      />
      <FormTextField
        ref={doseCountRef}
        form={form}
        name="maxDosesPerDay"
        label="Most doses in 24 hours"
        placeholder="If the label says"
        inputMode="numeric"
        autoComplete="off"
        enterKeyHint="done"
      />
    </>
  );
};

export default AsNeededFields;
