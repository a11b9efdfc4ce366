import { openUrl } from '../services/links';
import AppIcon from './AppIcon';
import ListRow from './ListRow';

const ExternalLinkRow = ({ title, subtitle, url }) => (
  <ListRow
    role="link"
    title={title}
    subtitle={subtitle}
    trailing={<AppIcon name="open-in-new" color="secondaryText" size={20} />}
    onPress={() => openUrl(url)}
  />
);

export default ExternalLinkRow;
