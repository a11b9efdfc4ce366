import Screen from '../../components/Screen';
import SignInGate from '../../components/SignInGate';

/** Replaces a whole screen, with its footer, for a guest. Other props go to SignInGate. */
const GuestScreen = ({ screenTitle, ...gateProps }) => (
  <Screen title={screenTitle}>
    <SignInGate {...gateProps} />
  </Screen>
);

export default GuestScreen;
