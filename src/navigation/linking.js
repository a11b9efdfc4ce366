import { APP_URL_PREFIX } from '../services/links';
import { stackRoutes, tabRoutes } from './routes';

const getPathsByName = (routes) =>
  Object.fromEntries(routes.map((route) => [route.name, route.path]));

export const linking = {
  prefixes: [APP_URL_PREFIX],
  config: {
    // Back from a deep-linked screen opens Home instead of closing the app.
    initialRouteName: 'Tabs',
    screens: { Tabs: { screens: getPathsByName(tabRoutes) }, ...getPathsByName(stackRoutes) },
  },
};
