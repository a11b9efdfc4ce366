import { useNavigation } from '@react-navigation/native';

import StatePanel from '../../components/StatePanel';
import { SAVED_TYPES } from '../../constants/savedTypes';
import { openTab } from '../../navigation/openTab';

const NoSavedItemsPanel = ({ type }) => {
  const navigation = useNavigation();
  const { label, emptyMessage, browseLink } = SAVED_TYPES[type];
  const openBrowseLink = () =>
    browseLink.tabName
      ? openTab(navigation, browseLink.tabName, browseLink.params)
      : navigation.navigate(browseLink.screenName);

  return (
    <StatePanel
      illustration="bookmark"
      title={`No saved ${label.toLowerCase()}`}
      message={emptyMessage}
      action={{ label: browseLink.label, onPress: openBrowseLink }}
    />
  );
};

export default NoSavedItemsPanel;
