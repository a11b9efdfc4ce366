import Card from '../../components/Card';
import FormIntro from '../../components/FormIntro';
import ListSkeleton from '../../components/ListSkeleton';
import QueryView from '../../components/QueryView';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useCaregiversQuery } from '../../hooks/caregivers';
import InvitationsCard from './InvitationsCard';
import MembersCard from './MembersCard';

const CaregiverList = ({ baby }) => {
  const caregiversQuery = useCaregiversQuery(baby);
  return (
    <QueryView query={caregiversQuery} skeleton={<ListSkeleton rowCount={3} />}>
      {({ members, invitations }) => (
        <ScreenScrollView onRefresh={caregiversQuery.refetch}>
          <Card>
            <FormIntro
              illustration="medicine"
              message="Caregivers share this baby’s doses, reminders and health log. The rest stays private."
            />
          </Card>
          <MembersCard baby={baby} members={members} />
          {invitations.length > 0 && <InvitationsCard babyId={baby.id} invitations={invitations} />}
        </ScreenScrollView>
      )}
    </QueryView>
  );
};

export default CaregiverList;
