export const addArticleRoutes = () => {};
