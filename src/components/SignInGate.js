import { useSession } from '../context/SessionContext';
import ScreenScrollView from './ScreenScrollView';
import StatePanel from './StatePanel';

/** The body of a Screen that needs an account. A guest sees what signing in adds. */
const SignInGate = ({ illustration = 'lock', title, message, children }) => {
  const { user, requireSignIn } = useSession();
  if (user) return children;
  return (
    <ScreenScrollView>
      <StatePanel
        illustration={illustration}
        title={title}
        message={message}
        action={{ label: 'Sign in', onPress: () => requireSignIn({ reason: message }) }}
      />
    </ScreenScrollView>
  );
};

export default SignInGate;
