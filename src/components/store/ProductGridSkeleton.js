import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import Card from '../Card';
import Skeleton from '../Skeleton';
import SkeletonBlock from '../SkeletonBlock';

const CARD_COUNT = 6;

const ProductGridSkeleton = () => (
  <Skeleton style={styles.grid}>
    {Array.from({ length: CARD_COUNT }, (_, index) => (
      <Card key={index} style={styles.card}>
        <SkeletonBlock height={132} />
        <SkeletonBlock width="80%" />
        <SkeletonBlock width="40%" height={18} />
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  card: { flexBasis: '40%', flexGrow: 1, gap: SPACING.sm, padding: SPACING.sm },
});

export default ProductGridSkeleton;
