import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';
import { useSession } from '../../context/SessionContext';
import JoinBabyForm from './JoinBabyForm';

const JoinBabyScreen = ({ route }) => {
  const { user } = useSession();
  const code = route.params?.code ?? '';
  if (user) return <JoinBabyForm key={code} initialCode={code} displayName={user.displayName} />;
  return (
    <Screen title="Join with a code">
      <SignInGate
        illustration="baby"
        title="You’re invited"
        message="Sign in or create a free account to share a baby’s reminders and health log."
      />
    </Screen>
  );
};

export default JoinBabyScreen;
