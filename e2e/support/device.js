import { API_URL } from './addresses';

const matchApiPath = (pathPrefix) => (url) => url.href.startsWith(API_URL + pathPrefix);

/** Sets the fakes' permissions for the next page.goto, such as `{ location: 'denied' }`. */
export const setPermissions = (page, permissions) =>
  page.addInitScript((value) => {
    globalThis.devPermissions = value;
  }, permissions);

/** Airplane mode for the API. The app itself still loads, as it does on a phone. */
export const disconnectApi = (page, pathPrefix = '/') =>
  page.route(matchApiPath(pathPrefix), (route) => route.abort('internetdisconnected'));

/** Leaves requests unanswered, which holds a screen in its loading state. */
export const stallApi = (page, pathPrefix = '/') => page.route(matchApiPath(pathPrefix), () => {});

export const reconnectApi = (page) => page.unrouteAll({ behavior: 'ignoreErrors' });
