import AppText from '../../components/AppText';
import ArticleIntroCard from '../../components/articles/ArticleIntroCard';
import ArticleSkeleton from '../../components/articles/ArticleSkeleton';
import Card from '../../components/Card';
import RelatedConditionsCard from '../../components/conditions/RelatedConditionsCard';
import MarkdownText from '../../components/MarkdownText';
import QueryView from '../../components/QueryView';
import SaveButton from '../../components/saved/SaveButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SourcesCard from '../../components/SourcesCard';
import { useArticleQuery } from '../../hooks/articles';

const ArticleScreen = ({ navigation, route }) => {
  const { articleId } = route.params;
  const query = useArticleQuery(articleId);
  const title = query.data?.title;

  return (
    <Screen
      title="Article"
      actions={title && <SaveButton type="article" refId={articleId} title={title} />}
    >
      <QueryView query={query} skeleton={<ArticleSkeleton />}>
        {(article) => (
          <ScreenScrollView key={articleId} onRefresh={query.refetch}>
            <ArticleIntroCard article={article} />
            <Card>
              <MarkdownText>{article.body}</MarkdownText>
            </Card>
            <RelatedConditionsCard
              conditions={article.conditions}
              onOpen={(conditionId) => navigation.navigate('Condition', { conditionId })}
            />
            <SourcesCard sources={article.sources} />
            <AppText variant="secondary">
              This is general information, not medical advice. If you are worried, call the doctor.
            </AppText>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default ArticleScreen;
