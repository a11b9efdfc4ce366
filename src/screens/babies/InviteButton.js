import { useState } from 'react';

import AppButton from '../../components/AppButton';
import InvitationDetails from '../../components/babies/InvitationDetails';
import BottomSheet from '../../components/BottomSheet';
import { useSession } from '../../context/SessionContext';
import { useCreateInvitationMutation } from '../../hooks/caregivers';
import { shareText } from '../../services/links';
import { buildInvitationMessage } from '../../utils/invitations';
import DisplayNameForm, { DISPLAY_NAME_TITLE } from '../account/DisplayNameForm';

/** Creates an invitation and shows its code. An owner without a name is asked for one first. */
const InviteButton = ({ baby }) => {
  const { user } = useSession();
  const [isNameSheetOpen, setIsNameSheetOpen] = useState(false);
  const invitationMutation = useCreateInvitationMutation();
  const invitation = invitationMutation.data;

  const createInvitation = () => invitationMutation.mutate(baby.id);

  const closeSheet = () => {
    setIsNameSheetOpen(false);
    invitationMutation.reset();
  };

  return (
    <>
      <AppButton
        icon="account-plus"
        label="Invite a caregiver"
        isLoading={invitationMutation.isPending}
        onPress={user.displayName ? createInvitation : () => setIsNameSheetOpen(true)}
      />
      {/* One sheet for both steps: iOS cannot present a modal while it dismisses another. */}
      {(isNameSheetOpen || invitation) && (
        <BottomSheet
          title={invitation ? 'Your invitation is ready' : DISPLAY_NAME_TITLE}
          onDismiss={closeSheet}
        >
          {invitation ? (
            <InvitationDetails
              invitation={invitation}
              onShare={() => shareText(buildInvitationMessage(baby, invitation))}
            />
          ) : (
            <DisplayNameForm onSaved={() => invitationMutation.mutateAsync(baby.id)} />
          )}
        </BottomSheet>
      )}
    </>
  );
};

export default InviteButton;
