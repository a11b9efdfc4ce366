import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Chip from '../../components/Chip';
import ChipGroup from '../../components/ChipGroup';
import AgeLimitsCard from '../../components/drugs/AgeLimitsCard';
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
import SectionHeader from '../../components/SectionHeader';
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
            <AgeLimitsCard
              ageLimits={drug.ageLimits}
              baby={activeBaby}
              today={getCalendarDate(new Date(), activeBaby?.timeZone)}
            />
            <DrugSummaryCard
              drug={drug}
              onCheckInteractions={() => navigation.navigate('Interactions', { rxcui })}
              onFindDiscounts={() => navigation.navigate('Discounts', { rxcui })}
            />
            {drug.strengthWarning ? (
              <Notice
                tone="warning"
                icon="scale-unbalanced"
                title="Check the strength"
                message={drug.strengthWarning}
              />
            ) : null}
            <DrugNoteCards note={drug.note} />
            <PoisonControlCard />
            <DrugLabelCard drug={drug} />
            {drug.relatedConditions.length > 0 && (
              <Card>
                <SectionHeader title="Related conditions" />
                <ChipGroup>
                  {drug.relatedConditions.map(({ id, title }) => (
                    <Chip
                      key={id}
                      label={title}
                      onPress={() => navigation.navigate('Condition', { conditionId: id })}
                    />
                  ))}
                </ChipGroup>
              </Card>
            )}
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
