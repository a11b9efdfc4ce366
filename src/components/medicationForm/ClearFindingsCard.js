import { joinSentences } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import SectionHeader from '../SectionHeader';

/** Has no check marks, because finding nothing in the data does not show that a medicine is safe. */
const ClearFindingsCard = ({ findings }) =>
  findings.length > 0 && (
    <Card>
      <SectionHeader title="What we checked" />
      <DividedRows>
        {findings.map(({ title, message }) => (
          <AppText key={title} variant="secondary">
            {joinSentences(`${title}.`, message)}
          </AppText>
        ))}
      </DividedRows>
    </Card>
  );

export default ClearFindingsCard;
