import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatArticleDetails } from '../../utils/articles';
import { memoizeByValue } from '../../utils/memoizeByValue';
import AppText from '../AppText';
import Card from '../Card';
import MediaRow from '../MediaRow';
import ArticleCover from './ArticleCover';

const THUMBNAIL_SIZE = 88;

const ArticleCard = ({ article, isFeatured, onOpen }) => {
  const details = (
    <AppText variant="label" color="secondaryText">
      {formatArticleDetails(article)}
    </AppText>
  );
  return (
    <Card style={styles.card} onPress={() => onOpen(article.id)}>
      {isFeatured ? (
        <>
          <ArticleCover name={article.cover} />
          <View style={[styles.text, styles.featuredText]}>
            <AppText variant="heading">{article.title}</AppText>
            <AppText color="secondaryText">{article.summary}</AppText>
            {details}
          </View>
        </>
      ) : (
        <MediaRow leading={<ArticleCover name={article.cover} size={THUMBNAIL_SIZE} />}>
          <View style={styles.text}>
            <AppText variant="cardTitle">{article.title}</AppText>
            {details}
          </View>
        </MediaRow>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  text: { gap: SPACING.xs },
  featuredText: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});

export default memoizeByValue(ArticleCard);
