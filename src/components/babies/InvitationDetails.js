import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { RADIUS, SPACING } from '../../constants/layout';
import { formatExpiry } from '../../utils/invitations';
import AppButton from '../AppButton';
import AppText from '../AppText';

const InvitationDetails = ({ invitation, onShare }) => {
  const { colors } = useTheme();
  return (
    <>
      <View style={[styles.codeBox, { backgroundColor: colors.primaryContainer }]}>
        <AppText selectable variant="title" color="primary" align="center" style={styles.code}>
          {invitation.code}
        </AppText>
        <AppText variant="secondary" align="center">
          {`Works once, until ${formatExpiry(invitation.expiresAt)}`}
        </AppText>
      </View>
      <AppText color="secondaryText">
        Send it to someone you trust. In Tendling, they open Account and tap “Join with a code”.
      </AppText>
      <AppButton icon="share-variant" label="Send invitation" onPress={onShare} />
    </>
  );
};

const styles = StyleSheet.create({
  codeBox: { borderRadius: RADIUS.control, gap: SPACING.xs, padding: SPACING.lg },
  code: { letterSpacing: 1.5 },
});

export default InvitationDetails;
