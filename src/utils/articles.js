import { ARTICLE_TAG_LABELS } from '../constants/articleTags';
import { joinDetails } from './text';

export const formatReadingTime = ({ readingMinutes }) => `${readingMinutes}\u00A0min\u00A0read`;

/** Omits a tag that is newer than this version of the app. */
export const listTagLabels = ({ tags }) =>
  tags.map((tag) => ARTICLE_TAG_LABELS[tag]).filter(Boolean);

/** Returns "Sleep · 3 min read". */
export const formatArticleDetails = (article) =>
  joinDetails(listTagLabels(article)[0], formatReadingTime(article));
