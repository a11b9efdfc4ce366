import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export const signUp = async ({ email, password }) => {
  const response = await apiClient.post('/auth/sign-up', { email, password });
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export const signIn = async ({ email, password }) => {
  const response = await apiClient.post('/auth/sign-in', { email, password });
  return response.data;
};

/** Takes the token explicitly, because the phone discards it without waiting for the response. */
export const revokeToken = async (token) => {
  await apiClient.post('/auth/sign-out', {}, { headers: { Authorization: `Bearer ${token}` } });
};

export const requestPasswordReset = async ({ email }) => {
  await apiClient.post('/auth/request-password-reset', { email });
};

/** @returns {Promise<import('./schema').components['schemas']['Session']>} */
export const resetPassword = async ({ email, code, newPassword }) => {
  const response = await apiClient.post('/auth/reset-password', { email, code, newPassword });
  return response.data;
};

export const replacePassword = async ({ currentPassword, newPassword }) => {
  await apiClient.post('/auth/change-password', { currentPassword, newPassword });
};

export const deleteAccount = async ({ password }) => {
  await apiClient.post('/auth/delete-account', { password });
};

/** @returns {Promise<import('./schema').components['schemas']['User']>} */
export const fetchCurrentUser = async () => {
  const response = await apiClient.get('/me');
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['User']>} */
export const updateCurrentUser = async ({ displayName }) => {
  const response = await apiClient.patch('/me', { displayName });
  return response.data;
};
