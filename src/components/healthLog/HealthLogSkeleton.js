import Card from '../Card';
import Skeleton from '../Skeleton';
import SkeletonBlock from '../SkeletonBlock';

const HealthLogSkeleton = () => (
  <Skeleton>
    <Card>
      <SkeletonBlock height={16} />
    </Card>
    <Card>
      <SkeletonBlock width="35%" />
      <SkeletonBlock width="50%" height={34} />
      <SkeletonBlock height={230} />
      <SkeletonBlock width="70%" />
    </Card>
  </Skeleton>
);

export default HealthLogSkeleton;
