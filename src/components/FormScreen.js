import FormSubmitButton from './FormSubmitButton';
import Screen from './Screen';
import ScreenScrollView from './ScreenScrollView';

/** A Screen for one useApiForm `form`, with its submit button above the keyboard. */
const FormScreen = ({ form, submitLabel, submitVariant, children, ...screenProps }) => (
  <Screen
    footer={<FormSubmitButton form={form} label={submitLabel} variant={submitVariant} />}
    {...screenProps}
  >
    <ScreenScrollView>{children}</ScreenScrollView>
  </Screen>
);

export default FormScreen;
