import { StyleSheet, View } from 'react-native';

import { getCareAppearance } from '../../constants/careLevels';
import { SPACING } from '../../constants/layout';
import { describeMatch } from '../../utils/careText';
import AppIcon from '../AppIcon';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ProgressBar from '../ProgressBar';

const ConditionMatchCard = ({ match, symptoms, onPress }) => (
  <Card onPress={onPress} style={styles.card}>
    <View style={styles.heading}>
      <AppText variant="cardTitle" style={styles.text}>
        {match.title}
      </AppText>
      <Badge {...getCareAppearance(match)} />
    </View>
    <ProgressBar fraction={match.score} />
    <View style={styles.footer}>
      <AppText variant="secondary" style={styles.text}>
        {describeMatch(match, symptoms)}
      </AppText>
      <AppIcon name="chevron-right" color="secondaryText" size={20} />
    </View>
  </Card>
);

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  // The badge moves under a title that leaves no room for it.
  heading: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  footer: { alignItems: 'center', flexDirection: 'row' },
  text: { flexGrow: 1, flexShrink: 1 },
});

export default ConditionMatchCard;
