import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import AppText from './AppText';

/** The label above a form control, and its error or hint below. */
const FieldFrame = ({ label, hint, error, children, style }) => (
  <View style={[styles.frame, style]}>
    <AppText variant="label">{label}</AppText>
    {children}
    {error ? (
      <AppText role="alert" aria-live="polite" variant="label" color="danger">
        {error}
      </AppText>
    ) : null}
    {hint && !error ? <AppText variant="secondary">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({
  frame: { gap: SPACING.xs },
});

export default FieldFrame;
