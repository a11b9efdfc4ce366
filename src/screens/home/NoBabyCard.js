import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import BabyCardHeader from '../../components/babies/BabyCardHeader';
import BabyListStatus from '../../components/babies/BabyListStatus';
import Card from '../../components/Card';
import { useSession } from '../../context/SessionContext';
import { useBabiesQuery } from '../../hooks/babies';
import { openTab } from '../../navigation/openTab';

/** The baby card for a guest, for a user without a profile, and until the profiles have loaded. */
const NoBabyCard = () => {
  const navigation = useNavigation();
  const { user, requireSignIn } = useSession();
  const { data: babies, error, refetch } = useBabiesQuery();

  const openBabyForm = () => navigation.navigate('BabyForm');

  const signInToAddBaby = () =>
    requireSignIn({
      reason: 'Sign in or create an account to add your baby.',
      action: async () => {
        // A returning caregiver already has a profile.
        const { data: existingBabies } = await refetch();
        if (existingBabies?.length === 0) openBabyForm();
      },
    });

  return (
    <Card>
      {user && !babies ? (
        <BabyListStatus error={error} onRetry={refetch} />
      ) : (
        <BabyCardHeader
          title="Add your baby"
          subtitle="For doses and fevers"
          trailingIcon="plus"
          onPress={user ? openBabyForm : signInToAddBaby}
        />
      )}
      <AppButton
        icon="stethoscope"
        label="Check symptoms"
        onPress={() => openTab(navigation, 'Symptoms')}
      />
    </Card>
  );
};

export default NoBabyCard;
