import { getIn, useFormik } from 'formik';
import { useRef } from 'react';

import { ApiError, getErrorMessage } from '../api/errors';
import { useServices } from '../context/ServicesContext';

/**
 * useFormik for an `onSubmit` that calls the API. A rejection keeps the input, and its messages
 * come back through `getFieldError(name)` and `formError`. Call `submitForm` to submit.
 */
export const useApiForm = ({ onSubmit, ...config }) => {
  const { crashReporter } = useServices();
  const isSubmittingRef = useRef(false);

  const formik = useFormik({
    ...config,
    onSubmit: async (values, helpers) => {
      helpers.setStatus(undefined);
      try {
        await onSubmit(values, helpers);
      } catch (error) {
        if (!(error instanceof ApiError)) crashReporter.reportError(error);
        // Formik replaces `errors` on each validation, so the rejection is kept in `status`.
        helpers.setStatus({ error, rejectedValues: values });
      }
    },
  });

  const submitForm = async () => {
    // A second tap can arrive before isSubmitting has rendered.
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await formik.submitForm();
    } finally {
      isSubmittingRef.current = false;
    }
  };

  const { error, rejectedValues } = formik.status ?? {};
  const serverFieldErrors = error?.fieldErrors ?? {};

  const getFieldError = (name) => {
    const { touched, error: validationError, value } = formik.getFieldMeta(name);
    if (touched && validationError) return validationError;
    return value === getIn(rejectedValues, name) ? serverFieldErrors[name]?.join(' ') : undefined;
  };

  const getFormError = () => {
    const rejectedFields = Object.keys(serverFieldErrors).filter(
      (name) => getIn(formik.values, name) !== undefined,
    );
    const hasInvalidField = formik.submitCount > 0 && !formik.isValid;
    if (hasInvalidField || rejectedFields.some(getFieldError)) return 'Check the marked fields.';
    return error && rejectedFields.length === 0 ? getErrorMessage(error) : undefined;
  };

  return { ...formik, submitForm, getFieldError, formError: getFormError() };
};
