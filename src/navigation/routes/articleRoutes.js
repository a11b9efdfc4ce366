import ArticleListScreen from '../../screens/articles/ArticleListScreen';
import ArticleScreen from '../../screens/articles/ArticleScreen';

export const articleRoutes = [
  { name: 'Articles', component: ArticleListScreen, path: 'articles' },
  { name: 'Article', component: ArticleScreen, path: 'articles/:articleId' },
];
