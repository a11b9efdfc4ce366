import { ScrollView, StyleSheet, View } from 'react-native';
import { Modal, Portal, useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import AppButton from './AppButton';
import AppText from './AppText';

/** It renders under an open BottomSheet, so close the sheet first. */
const ConfirmDialog = ({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onConfirm,
  onCancel,
  onDismiss,
}) => {
  const { colors } = useTheme();
  return (
    <Portal>
      <Modal
        visible
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close"
        contentContainerStyle={[styles.container, { backgroundColor: colors.surface }]}
      >
        <ScrollView>
          <View role="alertdialog" aria-label={title} style={styles.content}>
            <AppText role="heading" variant="heading">
              {title}
            </AppText>
            <AppText style={styles.message}>{message}</AppText>
            <AppButton
              variant={isDestructive ? 'danger' : 'filled'}
              label={confirmLabel}
              onPress={onConfirm}
            />
            <AppButton variant="outlined" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScrollView>
      </Modal>
    </Portal>
  );
};

const styles = StyleSheet.create({
  container: { borderRadius: RADIUS.card, margin: SPACING.xl, maxHeight: '90%' },
  content: { gap: SPACING.md, padding: SPACING.xl },
  message: { marginBottom: SPACING.sm },
});

export default ConfirmDialog;
