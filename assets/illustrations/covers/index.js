import { DAILY_LIFE_COVERS } from './dailyLife';
import { FEEDING_COVERS } from './feeding';
import { HEALTH_COVERS } from './health';
import { SAFETY_COVERS } from './safety';

/** The keys are the values of Cover in server/articles/choices.py. */
export const ARTICLE_COVERS = {
  ...DAILY_LIFE_COVERS,
  ...FEEDING_COVERS,
  ...HEALTH_COVERS,
  ...SAFETY_COVERS,
};
