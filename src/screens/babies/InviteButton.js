import { useState } from 'react';

import AppButton from '../../components/AppButton';
import InvitationSheet from '../../components/babies/InvitationSheet';
import { useSession } from '../../context/SessionContext';
import { useCreateInvitationMutation } from '../../hooks/caregivers';
import { shareText } from '../../services/links';
import { buildInvitationMessage } from '../../utils/invitations';
import DisplayNameSheet from '../account/DisplayNameSheet';

/** Creates an invitation and shows its code. An owner without a name is asked for one first. */
const InviteButton = ({ baby }) => {
  const { user } = useSession();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const invitationMutation = useCreateInvitationMutation();
  const invitation = invitationMutation.data;

  const createInvitation = () => invitationMutation.mutate(baby.id);

  return (
    <>
      <AppButton
        icon="account-plus"
        label="Invite a caregiver"
        isLoading={invitationMutation.isPending}
        onPress={user.displayName ? createInvitation : () => setIsNameSheetOpen(true)}
      />
      {isNameSheetOpen && (
        <DisplayNameSheet onSaved={createInvitation} onDismiss={() => setIsNameSheetOpen(false)} />
      )}
      {invitation && (
        <InvitationSheet
          invitation={invitation}
          onShare={() => shareText(buildInvitationMessage(baby, invitation))}
          onDismiss={invitationMutation.reset}
        />
      )}
    </>
  );
};

export default InviteButton;
