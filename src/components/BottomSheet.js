import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '../constants/layout';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import AppText from './AppText';
import RoundButton from './RoundButton';
import ToastHost from './ToastHost';

/**
 * A modal within reach of the thumb. It is open while mounted. A native modal covers the whole
 * app, so it shows toasts itself, and it closes when another screen opens.
 */
const BottomSheet = ({ title, onDismiss, children }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = use(NavigationContext);

  useEffect(() => navigation?.addListener('blur', () => onDismiss()), [navigation, onDismiss]);

  return (
    <Modal
      transparent
      navigationBarTranslucent
      statusBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onDismiss}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overlay, { backgroundColor: colors.backdrop, paddingTop: insets.top }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onDismiss} style={styles.backdrop} />
        <View
          style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.title}>
              {title}
            </AppText>
            <RoundButton icon="close" label="Close" onPress={onDismiss} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            <MaxFontScaleContext value={Infinity}>{children}</MaxFontScaleContext>
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
};

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  backdrop: { flexGrow: 1, minHeight: MIN_TOUCH_SIZE, outlineStyle: 'solid', outlineWidth: 0 },
  sheet: { borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card, flexShrink: 1 },
  header: {
    alignItems: 'center',
    flexDirection: 'row',
    padding: SPACING.sm,
    paddingLeft: SPACING.lg,
  },
  title: { flex: 1, paddingVertical: SPACING.sm },
  content: { gap: SPACING.md, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.lg },
});

export default BottomSheet;
