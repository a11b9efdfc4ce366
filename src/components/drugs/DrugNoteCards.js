import Card from '../Card';
import MarkdownText from '../MarkdownText';
import SectionHeader from '../SectionHeader';

const SECTION_START = /^(?=## )/m;
const SECTION_HEADING = /^## (.*)/;

// An editor can write any other heading, which gets no icon.
const ICON_PROPS_BY_TITLE = {
  'What it’s for': { icon: 'information', tone: 'primary' },
  'How to give it': { icon: 'hand-heart', tone: 'success' },
  'Side effects': { icon: 'eye', tone: 'warning' },
  'When to call': { icon: 'phone', tone: 'accent' },
};

/** Shows each second-level section of the Markdown `note` in its own card. */
const DrugNoteCards = ({ note }) => {
  if (!note) return null;
  return note.split(SECTION_START).map((section) => {
    const title = section.match(SECTION_HEADING)?.[1];
    return (
      <Card key={section}>
        {title ? <SectionHeader title={title} {...ICON_PROPS_BY_TITLE[title]} /> : null}
        <MarkdownText>{section.replace(SECTION_HEADING, '')}</MarkdownText>
      </Card>
    );
  });
};

export default DrugNoteCards;
