import { StyleSheet, View } from 'react-native';

import { getErrorMessage } from '../../api/errors';
import { SPACING } from '../../constants/layout';
import Notice from '../Notice';
import Skeleton from '../Skeleton';
import SkeletonBlock from '../SkeletonBlock';

/** Replaces a baby's row inside a Card while the babies query has no data. */
const BabyListStatus = ({ error, onRetry }) =>
  error ? (
    <Notice
      tone="warning"
      icon="cloud-off-outline"
      title="Your profiles didn’t load"
      message={getErrorMessage(error)}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  ) : (
    <Skeleton style={styles.row}>
      <SkeletonBlock width={56} height={56} />
      <View style={styles.lines}>
        <SkeletonBlock width="40%" height={18} />
        <SkeletonBlock width="70%" />
      </View>
    </Skeleton>
  );

const styles = StyleSheet.create({
  row: { alignItems: 'center', flexDirection: 'row' },
  lines: { flex: 1, gap: SPACING.sm },
});

export default BabyListStatus;
