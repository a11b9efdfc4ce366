import Card from '../Card';
import Skeleton from '../Skeleton';
import SkeletonBlock from '../SkeletonBlock';

const LINE_WIDTHS = ['45%', '100%', '95%', '100%', '60%'];

/** A card with a banner above a card of text, which is how the list and the page both start. */
const ArticleSkeleton = () => (
  <Skeleton>
    <Card>
      <SkeletonBlock height={150} />
      <SkeletonBlock width="75%" height={24} />
      <SkeletonBlock />
      <SkeletonBlock width="40%" />
    </Card>
    <Card>
      {LINE_WIDTHS.map((width, index) => (
        <SkeletonBlock key={index} width={width} />
      ))}
    </Card>
  </Skeleton>
);

export default ArticleSkeleton;
