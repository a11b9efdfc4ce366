import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatArticleDetails } from '../../utils/articles';
import { memoizeByValue } from '../../utils/memoizeByValue';
import AppText from '../AppText';
import Card from '../Card';
import ArticleCover from './ArticleCover';

const THUMBNAIL_SIZE = 88;
// Beyond this scale, long words do not fit beside a thumbnail.
const MAX_ROW_FONT_SCALE = 1.4;

const ArticleCard = ({ article, isFeatured, onOpen }) => {
  const { fontScale } = useWindowDimensions();
  const isRow = !isFeatured && fontScale <= MAX_ROW_FONT_SCALE;
  return (
    <Card style={[styles.card, isRow && styles.row]} onPress={() => onOpen(article.id)}>
      <ArticleCover name={article.cover} size={isRow ? THUMBNAIL_SIZE : undefined} />
      <View style={[styles.text, isRow ? styles.textBesideCover : styles.textUnderCover]}>
        <AppText variant={isFeatured ? 'heading' : 'cardTitle'}>{article.title}</AppText>
        {isFeatured && <AppText color="secondaryText">{article.summary}</AppText>}
        <AppText variant="label" color="secondaryText">
          {formatArticleDetails(article)}
        </AppText>
      </View>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { padding: SPACING.md },
  row: { alignItems: 'center', flexDirection: 'row' },
  text: { gap: SPACING.xs },
  textBesideCover: { flex: 1 },
  textUnderCover: { paddingBottom: SPACING.xs, paddingHorizontal: SPACING.xs },
});

export default memoizeByValue(ArticleCard);
