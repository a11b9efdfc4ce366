import { useNavigation } from '@react-navigation/native';

import { getErrorMessage } from '../api/errors';
import { useSession } from '../context/SessionContext';
import StatePanel from './StatePanel';

const getHeading = (error) => {
  if (error.kind === 'offline') return { illustration: 'offline', title: 'You’re offline' };
  if (error.status === 401) return { illustration: 'lock', title: 'You’re signed out' };
  if (error.code === 'not_found') return { illustration: 'search', title: 'No longer available' };
  return { illustration: 'error', title: 'That didn’t work' };
};

const ErrorPanel = ({ error, onRetry }) => {
  const navigation = useNavigation();
  const { requireSignIn } = useSession();
  const isUnauthorized = error.status === 401;

  const getAction = () => {
    if (isUnauthorized) return { label: 'Sign in', onPress: requireSignIn };
    if (error.code === 'not_found') return { label: 'Go back', onPress: navigation.goBack };
    return { label: 'Retry', icon: 'refresh', onPress: onRetry };
  };

  return (
    <StatePanel
      {...getHeading(error)}
      message={isUnauthorized ? 'Sign in again to see this.' : getErrorMessage(error)}
      action={getAction()}
    />
  );
};

export default ErrorPanel;
