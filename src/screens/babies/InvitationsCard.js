import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import RoundAvatar from '../../components/RoundAvatar';
import RoundButton from '../../components/RoundButton';
import SectionHeader from '../../components/SectionHeader';
import { useCancelInvitationMutation } from '../../hooks/caregivers';
import { formatExpiry } from '../../utils/invitations';

const InvitationsCard = ({ babyId, invitations }) => {
  const cancelMutation = useCancelInvitationMutation();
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
                onPress={() => cancelMutation.mutate({ babyId, invitationId: id })}
              />
            }
          />
        ))}
      </DividedRows>
    </Card>
  );
};

export default InvitationsCard;
