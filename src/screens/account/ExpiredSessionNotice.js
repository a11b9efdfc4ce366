import Notice from '../../components/Notice';
import { useSession } from '../../context/SessionContext';

const ExpiredSessionNotice = () => {
  const { user, isSignedIn, requireSignIn } = useSession();
  if (!user || isSignedIn) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-clock"
      title="You’ve been signed out"
      message="Your reminders and unsent changes are safe on this phone. Sign in to keep them up to date."
      action={{ label: 'Sign in again', onPress: requireSignIn }}
    />
  );
};

export default ExpiredSessionNotice;
