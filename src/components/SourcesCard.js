import Card from './Card';
import DividedRows from './DividedRows';
import ExternalLinkRow from './ExternalLinkRow';
import SectionHeader from './SectionHeader';

/** `sources` is a list of `{ title, url }`. */
const SourcesCard = ({ sources }) =>
  sources.length > 0 && (
    <Card>
      <SectionHeader title="Sources" />
      <DividedRows>
        {sources.map(({ title, url }) => (
          <ExternalLinkRow
            key={url}
            title={title}
            subtitle={new URL(url).hostname.replace(/^www\./, '')}
            url={url}
          />
        ))}
      </DividedRows>
    </Card>
  );

export default SourcesCard;
