import { API_URL } from './addresses';

const matchApiPath = (pathPrefix) => (url) => url.href.startsWith(API_URL + pathPrefix);

/** Sets the fakes' permissions for the next page.goto, such as `{ location: 'denied' }`. */
export const setPermissions = (page, permissions) =>
  page.addInitScript((value) => {
    globalThis.devPermissions = value;
  }, permissions);

/** Aborts API requests. The app itself still loads, as it does on a phone. */
export const disconnectApi = (page, pathPrefix = '/') =>
  page.route(matchApiPath(pathPrefix), (route) => route.abort('internetdisconnected'));

/** Responds with 502, as a proxy does while the server is down. */
export const failApi = (page, pathPrefix = '/') =>
  page.route(matchApiPath(pathPrefix), (route) => route.fulfill({ status: 502 }));

/** Never responds, which keeps a screen in its loading state until the request times out. */
export const stallApi = (page, pathPrefix = '/') => page.route(matchApiPath(pathPrefix), () => {});

export const reconnectApi = (page) => page.unrouteAll({ behavior: 'ignoreErrors' });
