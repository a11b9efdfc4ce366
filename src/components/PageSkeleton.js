import Card from './Card';
import Skeleton from './Skeleton';
import SkeletonBlock from './SkeletonBlock';

const SECTION_COUNT = 3;

const PageSkeleton = () => (
  <Skeleton>
    {Array.from({ length: SECTION_COUNT }, (_, index) => (
      <Card key={index}>
        <SkeletonBlock width="50%" height={20} />
        <SkeletonBlock />
        <SkeletonBlock />
        <SkeletonBlock width="70%" />
      </Card>
    ))}
  </Skeleton>
);

export default PageSkeleton;
