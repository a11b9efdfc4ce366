import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DoseHistoryRow from '../../components/medications/DoseHistoryRow';
import DoseSheet from '../../components/medications/DoseSheet';
import DoubleDoseAlert from '../../components/medications/DoubleDoseAlert';
import MedicationSummaryCard from '../../components/medications/MedicationSummaryCard';
import Notice from '../../components/Notice';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import ScreenList from '../../components/ScreenList';
import SectionHeader from '../../components/SectionHeader';
import { SPACING } from '../../constants/layout';
import { useMedicationHistoryQuery } from '../../hooks/doses';
import { useDoseActions } from '../../hooks/useDoseActions';
import { useDoseLogQuery } from '../../hooks/useDoseLogQuery';
import { useDoseViewer } from '../../hooks/useDoseViewer';
import { useDoubleDoses } from '../../hooks/useDoubleDoses';
import { useSelectedDose } from '../../hooks/useSelectedDose';
import { dismissDoubleDose } from '../../services/reminders/doubleDoseAlerts';
import { listDoses } from '../../utils/doses/doseList';
import { describeDoubleDose, describeLastSync } from '../../utils/doses/warningText';
import MedicationActions from './MedicationActions';

const listHistory = (doseLog, medicationId, now) =>
  listDoses(doseLog, now)
    .filter((dose) => dose.medication.id === medicationId && dose.status !== 'pending')
    .reverse();

/** The last week of the history comes from the cache, and older doses from the server. */
const MedicationDetails = ({ baby, medication, reviewedRecordId }) => {
  const navigation = useNavigation();
  const historyQuery = useMedicationHistoryQuery(medication);
  const query = useDoseLogQuery(baby, historyQuery.data);
  const viewer = useDoseViewer(baby);
  const actions = useDoseActions(baby);
  const doses = useMemo(
    () => (query.data ? listHistory(query.data, medication.id, viewer.now) : []),
    [query.data, medication.id, viewer.now],
  );
  const [selectedDose, selectDose] = useSelectedDose(doses);
  // The alert for `reviewedRecordId` opened this screen, so it is not repeated.
  const doubleDose = useDoubleDoses(query.data?.records ?? [], viewer.now).findLast(
    ({ record }) => record.medicationId === medication.id && record.id !== reviewedRecordId,
  );

  const header = (
    <View style={styles.header}>
      {doubleDose && (
        <DoubleDoseAlert
          description={describeDoubleDose(doubleDose, viewer)}
          onDismiss={() => dismissDoubleDose(doubleDose.record.id)}
        />
      )}
      <MedicationSummaryCard
        medication={medication}
        today={viewer.today}
        onOpenDrug={() => navigation.navigate('Drug', { rxcui: medication.rxcui })}
      />
      <MedicationActions
        medication={medication}
        today={viewer.today}
        dueDose={doses.find(({ status }) => status === 'due')}
        onSelectDose={selectDose}
      />
      <SectionHeader title="History" />
    </View>
  );

  const renderFooter = () => {
    if (historyQuery.isError) {
      return (
        <Notice
          icon="history"
          message="Doses from more than a week ago couldn’t be loaded."
          action={{ label: 'Load older doses', onPress: historyQuery.refetch }}
        />
      );
    }
    if (historyQuery.isPending || historyQuery.hasNextPage) {
      return (
        <AppButton
          variant="outlined"
          label="Show older doses"
          isLoading={historyQuery.isFetching}
          onPress={historyQuery.fetchNextPage}
        />
      );
    }
    if (doses.length > 0) return null;
    return (
      <Card>
        <AppText color="secondaryText">No doses yet. Each one you record appears here.</AppText>
      </Card>
    );
  };

  return (
    <>
      <QueryView
        query={query}
        skeleton={<PageSkeleton />}
        staleDetail={describeLastSync({ baby, syncedAt: query.syncedAt, viewer })}
      >
        {() => (
          <ScreenList
            data={doses}
            renderItem={({ item }) => (
              <DoseHistoryRow dose={item} viewer={viewer} onSelect={selectDose} />
            )}
            ListHeaderComponent={header}
            ListFooterComponent={renderFooter()}
            onRefresh={() => Promise.all([query.refetch(), historyQuery.refetch()])}
          />
        )}
      </QueryView>
      {selectedDose && (
        <DoseSheet
          dose={selectedDose}
          viewer={viewer}
          actions={actions}
          onDismiss={() => selectDose(null)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  header: { gap: SPACING.md },
});

export default MedicationDetails;
