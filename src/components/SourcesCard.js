import { openUrl } from '../services/links';
import AppIcon from './AppIcon';
import Card from './Card';
import DividedRows from './DividedRows';
import ListRow from './ListRow';
import SectionHeader from './SectionHeader';

/** `sources` is a list of `{ title, url }`. */
const SourcesCard = ({ sources }) =>
  sources.length > 0 && (
    <Card>
      <SectionHeader title="Sources" />
      <DividedRows>
        {sources.map(({ title, url }) => (
          <ListRow
            key={url}
            role="link"
            title={title}
            subtitle={new URL(url).hostname.replace(/^www\./, '')}
            trailing={<AppIcon name="open-in-new" color="secondaryText" size={20} />}
            onPress={() => openUrl(url)}
          />
        ))}
      </DividedRows>
    </Card>
  );

export default SourcesCard;
