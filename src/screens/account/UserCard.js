import { useState } from 'react';

import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import BottomSheet from '../../components/BottomSheet';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import RoundAvatar from '../../components/RoundAvatar';
import { useCurrentUserQuery } from '../../hooks/accounts';
import DisplayNameForm, { DISPLAY_NAME_TITLE } from './DisplayNameForm';

const UserCard = ({ user }) => {
  const [isEditing, setIsEditing] = useState(false);
  useCurrentUserQuery();
  return (
    <>
      <Card>
        <ListRow
          leading={<RoundAvatar icon="account" tone="primary" />}
          title={user.displayName || 'Add your name'}
          trailing={<AppIcon name="pencil" color="secondaryText" size={20} />}
          accessibilityHint="Changes your name"
          onPress={() => setIsEditing(true)}
        >
          <AppText variant="secondary" numberOfLines={1} ellipsizeMode="middle">
            {user.email}
          </AppText>
        </ListRow>
      </Card>
      {isEditing && (
        <BottomSheet title={DISPLAY_NAME_TITLE} onDismiss={() => setIsEditing(false)}>
          <DisplayNameForm displayName={user.displayName} onSaved={() => setIsEditing(false)} />
        </BottomSheet>
      )}
    </>
  );
};

export default UserCard;
