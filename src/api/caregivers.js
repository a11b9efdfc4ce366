import { getBabyPath } from './babies';
import { apiClient } from './client';

/** @returns {Promise<import('./schema').components['schemas']['BabyMember'][]>} */
export const fetchMembers = async (babyId) => {
  const response = await apiClient.get(`${getBabyPath(babyId)}/members`);
  return response.data;
};

export const deleteMember = async ({ babyId, memberId }) => {
  await apiClient.delete(`${getBabyPath(babyId)}/members/${memberId}`);
};

/** @returns {Promise<import('./schema').components['schemas']['Invitation'][]>} */
export const fetchInvitations = async (babyId) => {
  const response = await apiClient.get(`${getBabyPath(babyId)}/invitations`);
  return response.data;
};

/** @returns {Promise<import('./schema').components['schemas']['NewInvitation']>} */
export const createInvitation = async (babyId) => {
  const response = await apiClient.post(`${getBabyPath(babyId)}/invitations`, {});
  return response.data;
};

export const deleteInvitation = async ({ babyId, invitationId }) => {
  await apiClient.delete(`${getBabyPath(babyId)}/invitations/${invitationId}`);
};

/** @returns {Promise<import('./schema').components['schemas']['BabyProfile']>} */
export const acceptInvitation = async (code) => {
  const response = await apiClient.post('/invitations/accept', { code });
  return response.data;
};
