import { buildPage, sendRow } from '../responses';

export const addArticleRoutes = (router, tables) => {
  tables.articles = [];
  // Rows by search text, tag or condition id.
  tables.articleHits = new Map();

  router.get('/articles', ({ query }, response) => {
    const filter = query.q || query.tag || query.conditionId;
    response.json(buildPage(filter ? (tables.articleHits.get(filter) ?? []) : tables.articles));
  });

  router.get('/articles/:id', ({ params }, response) => {
    const article = tables.articles.find(({ id }) => id === params.id);
    sendRow(response, article);
  });
};
