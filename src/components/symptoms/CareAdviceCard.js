import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

import { CARE_LEVELS } from '../../constants/careLevels';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { getCareHeadline } from '../../utils/careText';
import AppButton from '../AppButton';
import AppText from '../AppText';
import Card from '../Card';
import IconTile from '../IconTile';
import MediaRow from '../MediaRow';

/** The overall care level of a check that is not an emergency. */
const CareAdviceCard = ({ check, onFindDoctor }) => {
  const { colors } = useTheme();
  const { icon, tone } = CARE_LEVELS[check.careLevel];
  const headline = getCareHeadline(check);
  useAnnouncement(headline);
  return (
    <Card style={[styles.card, { borderColor: colors[tone] }]}>
      <MediaRow leading={<IconTile icon={icon} tone={tone} />}>
        <AppText role="heading" variant="heading" color={tone}>
          {headline}
        </AppText>
      </MediaRow>
      <AppText>{check.reason}</AppText>
      {check.careLevel === 'see_doctor' && (
        <AppButton icon="map-marker" label="Find a doctor" onPress={onFindDoctor} />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { borderWidth: 2 },
});

export default CareAdviceCard;
