import { useEffect } from 'react';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useSession } from '../../context/SessionContext';
import { useBaby, useDeleteBabyMutation } from '../../hooks/babies';
import { getBabyDeletionDialog } from '../../utils/babyDialogs';
import { formatTimeZone } from '../../utils/doses/calendar';
import BabyProfileForm from './BabyProfileForm';
import MissingBabyScreen from './MissingBabyScreen';

const BabyFormScreen = ({ navigation, route }) => {
  const babyId = route.params?.babyId;
  const { user } = useSession();
  const baby = useBaby(babyId);
  const requestConfirmation = useConfirmDialog();
  const deleteBabyMutation = useDeleteBabyMutation();
  const isDeleted = deleteBabyMutation.isSuccess;

  // Closing after the form has unmounted avoids its prompt about unsaved changes.
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  const confirmDeletion = async () => {
    if (await requestConfirmation(getBabyDeletionDialog(baby))) deleteBabyMutation.mutate(baby.id);
  };

  if (isDeleted) return <Screen title="Baby profile" />;
  if (user && !babyId) {
    return (
      <BabyProfileForm>
        <AppButton
          variant="outlined"
          label="I have an invitation code"
          onPress={() => navigation.replace('JoinBaby')}
        />
      </BabyProfileForm>
    );
  }
  if (!baby) return <MissingBabyScreen title="Baby profile" />;
  return (
    <BabyProfileForm key={baby.id} baby={baby}>
      <Card>
        <DividedRows>
          <ListRow
            icon="account-multiple"
            title="Caregivers"
            subtitle={baby.isShared ? 'See who has access' : 'Invite a partner or sitter'}
            onPress={() => navigation.navigate('Caregivers', { babyId })}
          />
          <ListRow
            icon="earth"
            tone="neutral"
            title="Time zone for doses"
            subtitle={formatTimeZone(baby.timeZone)}
          />
        </DividedRows>
      </Card>
      {baby.isOwner && (
        <AppButton
          variant="danger"
          icon="trash-can-outline"
          label="Delete profile"
          isLoading={deleteBabyMutation.isPending}
          onPress={confirmDeletion}
        />
      )}
    </BabyProfileForm>
  );
};

export default BabyFormScreen;
