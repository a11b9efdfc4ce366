import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../constants/layout';
import { FIXED_AREA_MAX_FONT_SCALE } from '../constants/typography';
import { MaxFontScaleContext } from '../context/MaxFontScaleContext';
import { useSession } from '../context/SessionContext';
import AppButton from './AppButton';
import AppIcon from './AppIcon';
import AppText from './AppText';

const getCause = (error) => {
  if (error?.status === 401) return 'You’re signed out.';
  return !error || error.kind === 'offline' ? 'You’re offline.' : 'We couldn’t refresh.';
};

/** The slim notice above cached content. `error` is null when the phone has no connection. */
const StaleDataNotice = ({ error, detail = 'Showing what was last loaded.', onRetry }) => {
  const { colors } = useTheme();
  const { requireSignIn } = useSession();
  return (
    <View role="status" style={[styles.notice, { backgroundColor: colors.warningContainer }]}>
      <AppIcon name="cloud-off-outline" color="warning" size={20} />
      <MaxFontScaleContext value={FIXED_AREA_MAX_FONT_SCALE}>
        <AppText variant="label" color="warning" style={styles.text}>
          {`${getCause(error)} ${detail}`}
        </AppText>
        {error?.status === 401 ? (
          <AppButton variant="text" label="Sign in" onPress={requireSignIn} />
        ) : (
          <AppButton variant="text" label="Retry" onPress={onRetry} />
        )}
      </MaxFontScaleContext>
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {
    alignItems: 'center',
    borderRadius: RADIUS.control,
    flexDirection: 'row',
    gap: SPACING.sm,
    marginBottom: SPACING.md,
    marginHorizontal: SPACING.lg,
    paddingLeft: SPACING.md,
  },
  text: { flex: 1, paddingVertical: SPACING.sm },
});

export default StaleDataNotice;
