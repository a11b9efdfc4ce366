import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../constants/layout';
import { FIXED_AREA_MAX_FONT_SCALE } from '../constants/typography';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import GradientBackground from './GradientBackground';
import ScreenHeader from './ScreenHeader';

/**
 * The frame of every screen. `pinned` stays under the header and `footer` above the keyboard.
 * `children` is a ScreenScrollView or a ScreenList. Other props go to ScreenHeader.
 */
const Screen = ({ pinned, footer, children, ...headerProps }) => {
  const { colors, cardShadow } = useTheme();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const footerStyle = footer && { backgroundColor: colors.surface, boxShadow: cardShadow };

  return (
    <GradientBackground>
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard covers the bottom inset, which would otherwise stay blank above it.
        keyboardVerticalOffset={-bottomInset}
        style={[styles.fill, { paddingTop: insets.top }]}
      >
        <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
          <ScreenHeader {...headerProps} />
          {pinned && <View style={styles.pinned}>{pinned}</View>}
        </MaxFontScaleContext>
        <View style={styles.fill}>{children}</View>
        <View style={[{ paddingBottom: bottomInset }, footerStyle]}>
          <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
            {footer && (
              <View style={[styles.footer, { borderColor: colors.divider }]}>{footer}</View>
            )}
          </MaxFontScaleContext>
        </View>
      </KeyboardAvoidingView>
    </GradientBackground>
  );
};

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pinned: { gap: SPACING.md, paddingBottom: SPACING.md, paddingHorizontal: SPACING.lg },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});

export default Screen;
