import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import RelatedConditionsCard from '../../components/conditions/RelatedConditionsCard';
import DividedRows from '../../components/DividedRows';
import AgeLimitNotices from '../../components/drugs/AgeLimitNotices';
import DrugLabelCard from '../../components/drugs/DrugLabelCard';
import DrugNoteCards from '../../components/drugs/DrugNoteCards';
import DrugSummaryCard from '../../components/drugs/DrugSummaryCard';
import PoisonControlCard from '../../components/drugs/PoisonControlCard';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import SaveButton from '../../components/saved/SaveButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SourcesCard from '../../components/SourcesCard';
import { useDrugQuery } from '../../hooks/drugs';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { getCalendarDate } from '../../utils/dateFormat';
import { formatDrugName } from '../../utils/drugNames';

const DrugScreen = ({ navigation, route }) => {
  const { rxcui } = route.params;
  const query = useDrugQuery(rxcui);
  const { activeBaby } = useActiveBaby();
  const isAvailable = query.data !== undefined && query.error?.code !== 'not_found';

  return (
    <Screen
      title="Medicine"
      actions={
        isAvailable && (
          <SaveButton type="drug" refId={rxcui} title={formatDrugName(query.data.name)} />
        )
      }
      footer={
        isAvailable && (
          <AppButton
            icon="alarm-plus"
            label="Add to reminders"
            onPress={() => navigation.navigate('MedicationForm', { rxcui })}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<PageSkeleton />} errorFooter={<PoisonControlCard />}>
        {(drug) => (
          <ScreenScrollView onRefresh={query.refetch}>
            <DrugSummaryCard drug={drug} />
            <AgeLimitNotices
              ageLimits={drug.ageLimits}
              baby={activeBaby}
              today={getCalendarDate(new Date(), activeBaby?.timeZone)}
            />
            {!drug.note && (
              <Notice
                tone="warning"
                icon="doctor"
                title="Ask before you give this"
                message="We have no guidance on this medicine for babies and toddlers. Your child’s doctor or pharmacist can tell you whether it is safe."
              />
            )}
            {drug.strengthWarning ? (
              <Notice
                tone="tertiary"
                icon="scale-unbalanced"
                title="Check the strength"
                message={drug.strengthWarning}
              />
            ) : null}
            <Card>
              <DividedRows>
                <ListRow
                  icon="swap-horizontal"
                  title="Add to interaction check"
                  onPress={() => navigation.navigate('Interactions', { rxcui })}
                />
                <ListRow
                  icon="tag"
                  tone="tertiary"
                  title="Find discounts"
                  onPress={() => navigation.navigate('Discounts', { rxcui })}
                />
              </DividedRows>
            </Card>
            <DrugNoteCards note={drug.note} />
            <PoisonControlCard />
            <DrugLabelCard drug={drug} />
            <RelatedConditionsCard
              conditions={drug.relatedConditions}
              onOpen={(conditionId) => navigation.navigate('Condition', { conditionId })}
            />
            <SourcesCard sources={drug.sources} />
            <AppText variant="secondary">
              Tendling never recommends a dose. Follow the label, or what your child’s doctor or
              pharmacist told you.
            </AppText>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default DrugScreen;
