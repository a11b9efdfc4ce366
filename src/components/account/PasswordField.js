import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';

import { MIN_TOUCH_SIZE } from '../../constants/layout';
import { NEW_PASSWORD_HINT } from '../../utils/accountValidation';
import AppIcon from '../AppIcon';
import FormTextField from '../FormTextField';

/** By default, the return key submits `form`. `isNew` marks a password that is being chosen. */
const PasswordField = ({ form, isNew = false, ...fieldProps }) => {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormTextField
      form={form}
      hint={isNew ? NEW_PASSWORD_HINT : undefined}
      autoCapitalize="none"
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCorrect={false}
      enterKeyHint="go"
      secureTextEntry={!isVisible}
      onSubmitEditing={form.submitForm}
      right={
        <TextInput.Icon
          accessibilityLabel={isVisible ? 'Hide password' : 'Show password'}
          icon={() => (
            <AppIcon name={isVisible ? 'eye-off-outline' : 'eye-outline'} color="secondaryText" />
          )}
          onPress={() => setIsVisible(!isVisible)}
          style={styles.toggle}
        />
      }
      {...fieldProps}
    />
  );
};

const styles = StyleSheet.create({
  toggle: { borderRadius: MIN_TOUCH_SIZE / 2, height: MIN_TOUCH_SIZE, width: MIN_TOUCH_SIZE },
});

export default PasswordField;
