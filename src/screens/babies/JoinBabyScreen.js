import { useSession } from '../../context/SessionContext';
import GuestScreen from '../account/GuestScreen';
import JoinBabyForm from './JoinBabyForm';

const JoinBabyScreen = ({ route }) => {
  const { user } = useSession();
  const code = route.params?.code ?? '';
  if (user) return <JoinBabyForm key={code} initialCode={code} displayName={user.displayName} />;
  return (
    <GuestScreen
      screenTitle="Join with a code"
      illustration="baby"
      title="You’re invited"
      message="Sign in or create a free account to share a baby’s reminders and health log."
    />
  );
};

export default JoinBabyScreen;
