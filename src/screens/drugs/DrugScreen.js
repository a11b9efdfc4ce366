import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import RelatedConditionsCard from '../../components/conditions/RelatedConditionsCard';
import AgeLimitNotices from '../../components/drugs/AgeLimitNotices';
import DrugLabelCard from '../../components/drugs/DrugLabelCard';
import DrugNoteCards from '../../components/drugs/DrugNoteCards';
import DrugSummaryCard from '../../components/drugs/DrugSummaryCard';
import PoisonControlCard from '../../components/drugs/PoisonControlCard';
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

/** Puts a no-break space in "5 mL", so that an amount never ends a line without its unit. */
const bindUnitsToAmounts = (text) => text.replace(/(\d) (mg|mcg|mL|units)\b/g, '$1\u00A0$2');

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
            <DrugSummaryCard
              drug={drug}
              onCheckInteractions={() => navigation.navigate('Interactions', { rxcui })}
              onFindDiscounts={() => navigation.navigate('Discounts', { rxcui })}
            >
              <AgeLimitNotices
                ageLimits={drug.ageLimits}
                baby={activeBaby}
                today={getCalendarDate(new Date(), activeBaby?.timeZone)}
              />
              {drug.strengthWarning ? (
                <Notice
                  tone="tertiary"
                  icon="scale-unbalanced"
                  title="Check the strength"
                  message={bindUnitsToAmounts(drug.strengthWarning)}
                />
              ) : null}
            </DrugSummaryCard>
            <DrugNoteCards note={bindUnitsToAmounts(drug.note)} />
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
