import { useNavigation } from '@react-navigation/native';

import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SignInGate from '../../components/SignInGate';
import StatePanel from '../../components/StatePanel';
import { useBabiesQuery } from '../../hooks/babies';
import { openTab } from '../../navigation/openTab';

/** Replaces a baby's screen for a guest, while the list loads, and after the baby is removed. */
const MissingBabyScreen = ({ title }) => {
  const navigation = useNavigation();
  const babiesQuery = useBabiesQuery();
  return (
    <Screen title={title}>
      <SignInGate
        illustration="baby"
        title="Keep it all in one place"
        message="Sign in to keep a profile, with dose reminders and a health log."
      >
        <QueryView query={babiesQuery} skeleton={<PageSkeleton />}>
          {() => (
            <ScreenScrollView>
              <StatePanel
                illustration="search"
                title="No longer available"
                message="This profile was deleted, or is no longer shared with you."
                action={{ label: 'Go to Home', onPress: () => openTab(navigation, 'Home') }}
              />
            </ScreenScrollView>
          )}
        </QueryView>
      </SignInGate>
    </Screen>
  );
};

export default MissingBabyScreen;
