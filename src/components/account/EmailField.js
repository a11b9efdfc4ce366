import FormTextField from '../FormTextField';

const EmailField = (fieldProps) => (
  <FormTextField
    name="email"
    label="Email"
    autoCapitalize="none"
    autoComplete="email"
    autoCorrect={false}
    inputMode="email"
    // Lets iOS pair the address with the password in the keychain.
    textContentType="username"
    {...fieldProps}
  />
);

export default EmailField;
