import AppText from '../AppText';

const NotInsuranceNote = () => (
  <AppText variant="secondary" align="center">
    Free, with no sign-up. This is not insurance, and it may cost less than your co-pay.
  </AppText>
);

export default NotInsuranceNote;
