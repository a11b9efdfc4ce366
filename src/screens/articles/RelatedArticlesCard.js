import { useNavigation } from '@react-navigation/native';

import ArticleCover from '../../components/articles/ArticleCover';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useConditionArticlesQuery } from '../../hooks/articles';
import { formatArticleDetails } from '../../utils/articles';

/** Renders nothing while loading or after an error: the condition page is complete without it. */
const RelatedArticlesCard = ({ conditionId }) => {
  const navigation = useNavigation();
  const { data: articles = [] } = useConditionArticlesQuery(conditionId);
  if (articles.length === 0) return null;

  return (
    <Card>
      <SectionHeader title="Articles and research" />
      <DividedRows>
        {articles.map((article) => (
          <ListRow
            key={article.id}
            leading={<ArticleCover name={article.cover} size={56} />}
            title={article.title}
            subtitle={formatArticleDetails(article)}
            onPress={() => navigation.navigate('Article', { articleId: article.id })}
          />
        ))}
      </DividedRows>
    </Card>
  );
};

export default RelatedArticlesCard;
