import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import QueryView from '../../components/QueryView';
import ScreenScrollView from '../../components/ScreenScrollView';
import SignInGate from '../../components/SignInGate';
import StatePanel from '../../components/StatePanel';
import { useActiveBaby } from '../../hooks/useActiveBaby';

/**
 * The body of a Screen that needs a baby profile: `children(activeBaby)`, or the guest, loading,
 * error or no-baby state. `title` and `message` say what the screen offers.
 */
const BabyGate = ({ illustration = 'baby', title, message, children }) => {
  const navigation = useNavigation();
  const { activeBaby, babiesQuery } = useActiveBaby();
  if (activeBaby) return children(activeBaby);

  return (
    <SignInGate illustration={illustration} title={title} message={message}>
      <QueryView query={babiesQuery}>
        {() => (
          <ScreenScrollView onRefresh={babiesQuery.refetch}>
            <StatePanel
              illustration={illustration}
              title={title}
              message="Add your baby to get started. A nickname and a birth date are all it takes."
              action={{
                label: 'Add your baby',
                icon: 'plus',
                onPress: () => navigation.navigate('BabyForm'),
              }}
            >
              <AppButton
                variant="text"
                label="I have an invitation code"
                onPress={() => navigation.navigate('JoinBaby')}
              />
            </StatePanel>
          </ScreenScrollView>
        )}
      </QueryView>
    </SignInGate>
  );
};

export default BabyGate;
