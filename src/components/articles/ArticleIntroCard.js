import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatReadingTime, listTagLabels } from '../../utils/articles';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import ReviewStatus from '../ReviewStatus';
import ArticleCover from './ArticleCover';

const ArticleIntroCard = ({ article }) => (
  <Card>
    <ArticleCover name={article.cover} />
    <View style={styles.badges}>
      {listTagLabels(article).map((label) => (
        <Badge key={label} tone="tertiary" label={label} />
      ))}
      <Badge label={formatReadingTime(article)} />
    </View>
    <AppText role="heading" variant="title">
      {article.title}
    </AppText>
    <AppText color="secondaryText">{article.summary}</AppText>
    <ReviewStatus reviewedBy={article.reviewedBy} reviewedAt={article.reviewedAt} />
  </Card>
);

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});

export default ArticleIntroCard;
