import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import RoundAvatar from '../../components/RoundAvatar';
import RoundButton from '../../components/RoundButton';
import SectionHeader from '../../components/SectionHeader';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useLeaveBabyMutation, useRemoveMemberMutation } from '../../hooks/caregivers';
import { useUnsentCounts } from '../../hooks/useUnsentCounts';
import { openTab } from '../../navigation/openTab';
import { getLeaveDialog, getMemberRemovalDialog } from '../../utils/babyDialogs';
import { formatDate } from '../../utils/dateFormat';

const getMemberName = ({ displayName, isCurrentUser }) => {
  if (!isCurrentUser) return displayName || 'Another caregiver';
  return displayName ? `${displayName} (you)` : 'You';
};

const getMemberRole = ({ isOwner, joinedAt }) =>
  isOwner ? 'Created the profile' : `Joined ${formatDate(joinedAt)}`;

const MembersCard = ({ baby, members }) => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmDialog();
  const unsentCounts = useUnsentCounts();
  const removeMutation = useRemoveMemberMutation();
  const leaveMutation = useLeaveBabyMutation({ onSuccess: () => openTab(navigation, 'Home') });

  const confirmRemoval = async (member) => {
    if (!(await requestConfirmation(getMemberRemovalDialog(getMemberName(member))))) return;
    removeMutation.mutate({ babyId: baby.id, memberId: member.id });
  };

  const confirmLeaving = async () => {
    if (!(await requestConfirmation(getLeaveDialog(baby, unsentCounts)))) return;
    const ownMembership = members.find((member) => member.isCurrentUser);
    leaveMutation.mutate({ babyId: baby.id, memberId: ownMembership.id });
  };

  const renderRemoveButton = (member) => (
    <RoundButton
      icon="account-remove"
      color="danger"
      background="dangerContainer"
      label={`Remove ${getMemberName(member)}`}
      isLoading={removeMutation.isPending && removeMutation.variables.memberId === member.id}
      onPress={() => confirmRemoval(member)}
    />
  );

  return (
    <Card>
      <SectionHeader title="Who has access" />
      <DividedRows>
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<RoundAvatar icon="account" tone={member.isOwner ? 'primary' : 'tertiary'} />}
            title={getMemberName(member)}
            subtitle={getMemberRole(member)}
            trailing={baby.isOwner && !member.isOwner && renderRemoveButton(member)}
          />
        ))}
      </DividedRows>
      {!baby.isOwner && (
        <AppButton
          variant="danger"
          icon="logout"
          label="Leave this profile"
          isLoading={leaveMutation.isPending}
          onPress={confirmLeaving}
        />
      )}
    </Card>
  );
};

export default MembersCard;
