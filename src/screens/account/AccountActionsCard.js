import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useServices } from '../../context/ServicesContext';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';
import { signOut } from '../../services/session';
import { showToast } from '../../services/toast';
import { getSignOutDialog } from '../../utils/accountDialogs';

const AccountActionsCard = () => {
  const navigation = useNavigation();
  const services = useServices();
  const requestConfirmation = useConfirmDialog();
  const unsentCounts = useUnsentCounts();

  const confirmSignOut = async () => {
    if (!(await requestConfirmation(getSignOutDialog(unsentCounts)))) return;
    await signOut(services);
    showToast('You’re signed out.');
  };

  return (
    <Card>
      <DividedRows>
        <ListRow
          icon="key-variant"
          tone="neutral"
          title="Change password"
          onPress={() => navigation.navigate('NewPassword')}
        />
        <ListRow
          icon="logout"
          tone="neutral"
          title="Sign out"
          trailing={null}
          onPress={confirmSignOut}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title="Delete account"
          onPress={() => navigation.navigate('AccountDeletion')}
        />
      </DividedRows>
    </Card>
  );
};

export default AccountActionsCard;
