import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import RoundAvatar from '../../components/RoundAvatar';
import RoundButton from '../../components/RoundButton';
import SectionHeader from '../../components/SectionHeader';
import { useConfirmDialog } from '../../context/ConfirmDialogContext';
import { useCancelInvitationMutation } from '../../hooks/caregivers';
import { getInvitationCancellationDialog } from '../../utils/babyDialogs';
import { formatExpiry } from '../../utils/invitations';

const InvitationsCard = ({ babyId, invitations }) => {
  const cancelMutation = useCancelInvitationMutation();
  const requestConfirmation = useConfirmDialog();

  const confirmCancellation = async (invitationId) => {
    if (!(await requestConfirmation(getInvitationCancellationDialog()))) return;
    cancelMutation.mutate({ babyId, invitationId });
  };

  return (
    <Card>
      <SectionHeader title="Waiting to join" />
      <DividedRows>
        {invitations.map(({ id, expiresAt }) => (
          <ListRow
            key={id}
            leading={<RoundAvatar icon="timer-sand" tone="warning" />}
            title="Unused code"
            subtitle={`Until ${formatExpiry(expiresAt)}`}
            trailing={
              <RoundButton
                icon="close"
                background="neutralContainer"
                label="Cancel invitation"
                isLoading={cancelMutation.isPending && cancelMutation.variables.invitationId === id}
                onPress={() => confirmCancellation(id)}
              />
            }
          />
        ))}
      </DividedRows>
    </Card>
  );
};

export default InvitationsCard;
