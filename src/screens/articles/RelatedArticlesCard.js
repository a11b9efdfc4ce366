const RelatedArticlesCard = () => null;

export default RelatedArticlesCard;
