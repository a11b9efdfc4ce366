import { formatList } from '../../utils/text';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import SectionHeader from '../SectionHeader';

const DeletionEffectsCard = ({ babies }) => {
  const joinedNicknames = babies.filter((baby) => !baby.isOwner).map((baby) => baby.nickname);
  return (
    <Card>
      <SectionHeader title="What happens" />
      <DividedRows>
        <ListRow
          icon="baby-face-outline"
          tone="danger"
          title="Baby profiles you created"
          subtitle="Deleted for everyone, with their medications, photos, doses, reminders and health log."
        />
        {joinedNicknames.length > 0 && (
          <ListRow
            icon="account-multiple"
            tone="danger"
            title="Profiles shared with you"
            subtitle={`What you recorded for ${formatList(joinedNicknames)} stays, without your name.`}
          />
        )}
        <ListRow
          icon="package-variant-closed"
          tone="danger"
          title="Orders"
          subtitle="Orders that haven’t shipped are cancelled and refunded. Your order history is deleted."
        />
        <ListRow
          icon="account"
          tone="danger"
          title="Everything else"
          subtitle="Your email, name and saved pages are deleted."
        />
      </DividedRows>
    </Card>
  );
};

export default DeletionEffectsCard;
