import { formatReadingTime } from '../utils/articles';
import { formatAddress } from '../utils/placeFormat';
import { PLACE_KINDS } from './places';

export const SAVE_SIGN_IN_REASON = 'Sign in to save pages. They’re private, and they open offline.';

const createPlaceType = (kind) => ({
  label: PLACE_KINDS[kind].pluralLabel,
  icon: PLACE_KINDS[kind].icon,
  tone: 'success',
  emptyMessage: `Tap the bookmark on a ${kind} to keep the address and phone number at hand.`,
  browseLink: { label: 'Find care nearby', tabName: 'Doctors', params: { kind } },
  getRoute: (placeId) => ['Place', { placeId }],
  getSubtitle: (place) => formatAddress(place.address),
});

/** `getRoute(refId)` returns the arguments of `navigate`. `getSubtitle` takes the detail page. */
export const SAVED_TYPES = {
  condition: {
    label: 'Conditions',
    icon: 'book-open-variant',
    tone: 'accent',
    emptyMessage: 'Tap the bookmark on a condition to keep its care advice at hand.',
    browseLink: { label: 'Browse conditions', screenName: 'Conditions' },
    getRoute: (conditionId) => ['Condition', { conditionId }],
    getSubtitle: (condition) => condition.summary,
  },
  drug: {
    label: 'Drugs',
    icon: 'pill',
    tone: 'primary',
    emptyMessage: 'Tap the bookmark on a medicine to keep its age limits and warnings at hand.',
    browseLink: { label: 'Open the drug guide', screenName: 'Drugs' },
    getRoute: (rxcui) => ['Drug', { rxcui }],
    getSubtitle: (drug) => drug.category,
  },
  doctor: createPlaceType('doctor'),
  hospital: createPlaceType('hospital'),
  pharmacy: createPlaceType('pharmacy'),
  article: {
    label: 'Articles',
    icon: 'newspaper-variant',
    tone: 'tertiary',
    emptyMessage: 'Tap the bookmark on an article to read it later, even offline.',
    browseLink: { label: 'Browse articles', screenName: 'Articles' },
    getRoute: (articleId) => ['Article', { articleId }],
    getSubtitle: formatReadingTime,
  },
};
