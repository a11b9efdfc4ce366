import { useAnnouncement } from '../hooks/useAnnouncement';
import AppButton from './AppButton';
import Notice from './Notice';

/** Submits a useApiForm `form`, under the message of a failed attempt. */
const FormSubmitButton = ({ form, ...buttonProps }) => {
  useAnnouncement(form.formError);
  return (
    <>
      {form.formError && (
        <Notice
          accessible
          role="alert"
          tone="danger"
          icon="alert-circle"
          message={form.formError}
        />
      )}
      <AppButton isLoading={form.isSubmitting} onPress={form.submitForm} {...buttonProps} />
    </>
  );
};

export default FormSubmitButton;
