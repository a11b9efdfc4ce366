import { formatAgeLimit, getBroadestAgeLimit } from '../../utils/ageLimits';
import { formatCount, formatList } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import Notice from '../Notice';
import SectionHeader from '../SectionHeader';
import InteractionCard from './InteractionCard';
import PoisonControlCard from './PoisonControlCard';

const listAgeWarnings = (entries) =>
  entries.flatMap(({ label, ageLimits }) => {
    const ageLimit = getBroadestAgeLimit(ageLimits);
    return ageLimit?.level === 'do_not_give' ? [`${label}. ${formatAgeLimit(ageLimit)}.`] : [];
  });

/** `entries` are the checked drugs, from useInteractionList. */
const InteractionResults = ({ entries, interactions }) => {
  const uncoveredLabels = entries
    .filter((entry) => !entry.hasInteractionData)
    .map((entry) => entry.label);
  const namesByRxcui = Object.fromEntries(entries.map((entry) => [entry.rxcui, entry.label]));
  const ageWarnings = listAgeWarnings(entries);

  return (
    <>
      {ageWarnings.length > 0 && (
        <Notice
          tone="danger"
          icon="cancel"
          title="Check the age first"
          message={ageWarnings.join('\n')}
        />
      )}
      {uncoveredLabels.length > 0 && (
        <Notice
          tone="warning"
          icon="help-circle"
          title="This check is incomplete"
          message={`Our interaction data does not cover ${formatList(uncoveredLabels, 'or')}. Ask a pharmacist before giving these together.`}
        />
      )}
      {interactions.length > 0 ? (
        <SectionHeader title={`${formatCount(interactions.length, 'interaction')} found`} />
      ) : (
        <Card>
          <ListRow icon="text-search" tone="neutral" title="No known interactions in our data" />
          <AppText>
            That doesn’t prove they are safe together, or right for your child’s age. Tell the
            doctor or pharmacist about everything your child takes.
          </AppText>
        </Card>
      )}
      {interactions.map((interaction) => (
        <InteractionCard
          key={`${interaction.rxcuiA}-${interaction.rxcuiB}`}
          interaction={interaction}
          namesByRxcui={namesByRxcui}
        />
      ))}
      {interactions.some(({ severity }) => severity === 'major') && (
        <PoisonControlCard title="Gave them together by mistake?" />
      )}
      <AppText variant="secondary">
        This information is not a diagnosis. Don’t stop a prescribed medicine without asking your
        child’s doctor.
      </AppText>
    </>
  );
};

export default InteractionResults;
