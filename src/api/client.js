import axios from 'axios';

import { API_URL } from '../config/environment';
import { createApiError } from './errors';

const REQUEST_TIMEOUT_MS = 10_000;

export const apiClient = axios.create({ baseURL: API_URL, timeout: REQUEST_TIMEOUT_MS });

let authentication = { getToken: async () => null, onUnauthorized: async () => {} };

/** `onUnauthorized` receives the token that the server rejected, or null if none was sent. */
export const configureAuthentication = ({ getToken, onUnauthorized }) => {
  authentication = { getToken, onUnauthorized };
};

// A request with the option `isAnonymous` is sent without the bearer token.
apiClient.interceptors.request.use(async (config) => {
  config.sessionToken = config.isAnonymous ? null : await authentication.getToken();
  if (config.sessionToken) config.headers.Authorization = `Bearer ${config.sessionToken}`;
  return config;
});

apiClient.interceptors.response.use(undefined, async (error) => {
  if (axios.isCancel(error)) throw error;
  if (error.response?.status === 401) {
    await authentication.onUnauthorized(error.config.sessionToken);
  }
  throw createApiError(error.response);
});
