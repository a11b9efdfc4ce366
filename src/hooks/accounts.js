import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';

import {
  deleteAccount,
  fetchCurrentUser,
  replacePassword,
  requestPasswordReset,
  resetPassword,
  signIn,
  signUp,
  updateCurrentUser,
} from '../api/accounts';
import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import { endSession, startSession, updateSessionUser } from '../services/session';

const SIGN_IN_ROUTE_NAMES = ['SignIn', 'PasswordReset'];

/** On success, starts the session, closes the sign-in screens and runs the interrupted action. */
const useSessionMutation = (mutationFn) => {
  const navigation = useNavigation();
  const services = useServices();
  const { runPendingAction } = useSession();
  return useMutation({
    mutationFn,
    onSuccess: async (credentials) => {
      await startSession(services, credentials);
      // The caregiver can go back while the request is in flight.
      if (!navigation.isFocused()) return;
      const { routes } = navigation.getState();
      navigation.pop(routes.filter(({ name }) => SIGN_IN_ROUTE_NAMES.includes(name)).length);
      runPendingAction();
    },
  });
};

export const useSignInMutation = () => useSessionMutation(signIn);

export const useSignUpMutation = () => useSessionMutation(signUp);

export const useResetPasswordMutation = () => useSessionMutation(resetPassword);

export const useRequestResetCodeMutation = () => useMutation({ mutationFn: requestPasswordReset });

export const useReplacePasswordMutation = () => useMutation({ mutationFn: replacePassword });

export const useUpdateUserMutation = () =>
  useMutation({ mutationFn: updateCurrentUser, onSuccess: updateSessionUser });

export const useDeleteAccountMutation = () => {
  const services = useServices();
  return useMutation({ mutationFn: deleteAccount, onSuccess: () => endSession(services) });
};

/** Refreshes the session's user, whose name can have changed on another phone. */
export const useCurrentUserQuery = () => {
  const { isSignedIn } = useSession();
  return useQuery({
    queryKey: ['me'],
    queryFn: async () => {
      const user = await fetchCurrentUser();
      await updateSessionUser(user);
      return user;
    },
    enabled: isSignedIn,
  });
};
