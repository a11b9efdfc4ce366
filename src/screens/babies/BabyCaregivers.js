import Card from '../../components/Card';
import FormIntro from '../../components/FormIntro';
import ListSkeleton from '../../components/ListSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useCaregiversQuery } from '../../hooks/caregivers';
import InvitationsCard from './InvitationsCard';
import InviteButton from './InviteButton';
import MembersCard from './MembersCard';

const BabyCaregivers = ({ baby }) => {
  const caregiversQuery = useCaregiversQuery(baby);
  const canInvite = baby.isOwner && caregiversQuery.data !== undefined;
  return (
    <Screen
      overline={baby.nickname}
      title="Caregivers"
      footer={canInvite && <InviteButton baby={baby} />}
    >
      <QueryView query={caregiversQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {({ members, invitations }) => (
          <ScreenScrollView onRefresh={caregiversQuery.refetch}>
            <Card>
              <FormIntro
                illustration="medicine"
                message="Caregivers see only this profile, its doses and its health log."
              />
            </Card>
            <MembersCard baby={baby} members={members} />
            {invitations.length > 0 && (
              <InvitationsCard babyId={baby.id} invitations={invitations} />
            )}
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default BabyCaregivers;
