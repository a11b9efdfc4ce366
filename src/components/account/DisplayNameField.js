import FormTextField from '../FormTextField';

const DisplayNameField = ({ form, ...fieldProps }) => (
  <FormTextField
    form={form}
    name="displayName"
    label="Your name"
    placeholder="Like Sam or Grandma"
    hint="Other caregivers see it beside what you record. They never see your email."
    autoCapitalize="words"
    autoComplete="given-name"
    enterKeyHint="done"
    onSubmitEditing={form.submitForm}
    {...fieldProps}
  />
);

export default DisplayNameField;
