import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARE_LEVELS } from '../../constants/careLevels';
import { SPACING } from '../../constants/layout';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getCareHeadline } from '../../utils/careText';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';

/** The overall care level of a check that is not an emergency. */
const CareAdviceCard = ({ check, onFindDoctor }) => {
  const { colors } = useTheme();
  const { icon, tone } = CARE_LEVELS[check.careLevel];
  const headline = getCareHeadline(check);
  useAnnouncement(headline);
  return (
    <Card style={[styles.card, { borderColor: colors[tone] }]}>
      <View style={styles.header}>
        <IconTile icon={icon} tone={tone} />
        <AppText role="heading" variant="heading" color={tone} style={styles.headline}>
          {headline}
        </AppText>
      </View>
      <AppText>{check.reason}</AppText>
      {check.careLevel === 'see_doctor' && (
        <AppButton icon="map-marker" label="Find a doctor" onPress={onFindDoctor} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  headline: { flex: 1 },
});

export default CareAdviceCard;
