import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

const ListSkeleton = ({ rowCount = 5 }) => (
  <Skeleton>
    {Array.from({ length: rowCount }, (_, index) => (
      <Card key={index} style={styles.row}>
        <SkeletonBlock width={44} height={44} />
        <View style={styles.lines}>
          <SkeletonBlock width="55%" />
          <SkeletonBlock width="85%" height={12} />
        </View>
      </Card>
    ))}
  </Skeleton>
);

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  lines: { flex: 1, gap: SPACING.sm },
});

export default ListSkeleton;
