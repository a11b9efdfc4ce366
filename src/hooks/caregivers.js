import { useMutation, useQuery } from '@tanstack/react-query';

import {
  acceptInvitation,
  createInvitation,
  deleteInvitation,
  deleteMember,
  fetchInvitations,
  fetchMembers,
} from '../api/caregivers';
import { queryClient } from '../services/queryClient';
import { showErrorToast } from '../services/toast';
import { babyKeys, removeCachedBaby, upsertCachedBaby } from './babies';

/** Resolves to `{ members, invitations }`. Only the owner sees the unused invitations. */
export const useCaregiversQuery = ({ id, isOwner }) =>
  useQuery({
    queryKey: babyKeys.caregivers(id),
    queryFn: async () => {
      const [members, invitations] = await Promise.all([
        fetchMembers(id),
        isOwner ? fetchInvitations(id) : [],
      ]);
      return { members, invitations };
    },
  });

const useSharingMutation = (mutationFn) =>
  useMutation({
    mutationFn,
    onError: showErrorToast,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: babyKeys.all });
    },
  });

export const useCreateInvitationMutation = () => useSharingMutation(createInvitation);

export const useCancelInvitationMutation = () => useSharingMutation(deleteInvitation);

export const useRemoveMemberMutation = () => useSharingMutation(deleteMember);

export const useLeaveBabyMutation = ({ onSuccess }) =>
  useMutation({
    mutationFn: deleteMember,
    onError: showErrorToast,
    onSuccess: (result, { babyId }) => {
      removeCachedBaby(babyId);
      onSuccess();
    },
  });

export const useAcceptInvitationMutation = () =>
  useMutation({ mutationFn: acceptInvitation, onSuccess: upsertCachedBaby });
