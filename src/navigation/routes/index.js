import { accountRoutes } from './accountRoutes';
import { articleRoutes } from './articleRoutes';
import { babyRoutes } from './babyRoutes';
import { conditionRoutes } from './conditionRoutes';
import { discountRoutes } from './discountRoutes';
import { drugRoutes } from './drugRoutes';
import { healthLogRoutes } from './healthLogRoutes';
import { homeRoutes } from './homeRoutes';
import { medicationFormRoutes } from './medicationFormRoutes';
import { medicationRoutes } from './medicationRoutes';
import { placeRoutes } from './placeRoutes';
import { savedRoutes } from './savedRoutes';
import { storeRoutes } from './storeRoutes';

/**
 * Each route is `{ name, component, path }`. `path` is its deep link: a string, or React
 * Navigation's linking object. A route with a `tabIcon` is a tab, in this order.
 */
const routes = [
  ...homeRoutes,
  ...conditionRoutes,
  ...placeRoutes,
  ...storeRoutes,
  ...accountRoutes,
  ...articleRoutes,
  ...babyRoutes,
  ...discountRoutes,
  ...drugRoutes,
  ...healthLogRoutes,
  ...medicationFormRoutes,
  ...medicationRoutes,
  ...savedRoutes,
];

export const tabRoutes = routes.filter((route) => route.tabIcon);
export const stackRoutes = routes.filter((route) => !route.tabIcon);
