import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import AppButton from './AppButton';
import AppText from './AppText';

const ToastMessage = ({ message, action, onHide }) => {
  const { colors, cardShadow } = useTheme();

  const runAction = () => {
    onHide();
    action.onPress();
  };

  return (
    <View
      role="status"
      style={[styles.toast, { backgroundColor: colors.toast, boxShadow: cardShadow }]}
    >
      <AppText variant="label" color="onToast" style={styles.message}>
        {message}
      </AppText>
      {action && <AppButton variant="tonal" label={action.label} onPress={runAction} />}
    </View>
  );
};

const styles = StyleSheet.create({
  toast: {
    alignItems: 'center',
    alignSelf: 'stretch',
    borderRadius: RADIUS.card,
    flexDirection: 'row',
    marginHorizontal: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
    padding: SPACING.sm,
  },
  message: { flex: 1, paddingHorizontal: SPACING.sm, paddingVertical: SPACING.xs },
});

export default ToastMessage;
