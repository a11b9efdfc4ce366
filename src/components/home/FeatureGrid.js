import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import Card from '../Card';
import FeatureTile from './FeatureTile';

const FeatureGrid = ({ features, onSelect }) => (
  <Card style={styles.grid}>
    {features.map((feature) => (
      <FeatureTile key={feature.label} feature={feature} onPress={() => onSelect(feature)} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, padding: SPACING.md },
});

export default FeatureGrid;
