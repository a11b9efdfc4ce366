import { useCallback, useMemo, useState } from 'react';

import AppButton from '../../components/AppButton';
import Chip from '../../components/Chip';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import SearchField from '../../components/SearchField';
import { AGE_BANDS } from '../../constants/symptoms';
import { useSymptomSelection } from '../../context/SymptomSelectionContext';
import { useSymptomListQuery } from '../../hooks/symptoms';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useIsOnline } from '../../hooks/useIsOnline';
import { listEmergencyAlerts } from '../../utils/emergencyAlerts';
import { formatCount, joinDetails } from '../../utils/text';
import EmergencyHelpButton from './EmergencyHelpButton';
import PinnedEmergencyBanner from './PinnedEmergencyBanner';
import SymptomBrowser from './SymptomBrowser';
import SymptomSearchResults from './SymptomSearchResults';

const SymptomStepScreen = ({ navigation }) => {
  const { activeBaby } = useActiveBaby();
  const { ageBand, babyAgeBand, symptoms, checkedSymptoms, editAgeBand } = useSymptomSelection();
  const isOnline = useIsOnline();
  const listQuery = useSymptomListQuery();
  const [searchText, setSearchText] = useState('');
  const clearSearch = useCallback(() => setSearchText(''), []);

  const bandSymptoms = useMemo(
    () => listQuery.data?.filter((symptom) => symptom.ageBands.includes(ageBand)) ?? [],
    [listQuery.data, ageBand],
  );
  // The band can become null while this screen is still animating out.
  if (!ageBand) return null;

  const alerts = listEmergencyAlerts({ symptoms, ageBand });
  const isSearching = searchText.trim() !== '';
  const isStale = listQuery.isError || !isOnline;
  const symptomCount = checkedSymptoms.length;

  return (
    <Screen
      isTabRoot
      overline={joinDetails('Step 2 of 2', ageBand === babyAgeBand && activeBaby.nickname)}
      title="What do you see?"
      actions={
        <Chip
          label={AGE_BANDS[ageBand].shortLabel}
          accessibilityLabel={`Change age, now ${AGE_BANDS[ageBand].label}`}
          trailingIcon="pencil"
          onPress={editAgeBand}
        />
      }
      pinned={
        <>
          <SearchField
            label="Search symptoms"
            placeholder="Search, like “throwing up”"
            value={searchText}
            onChangeText={setSearchText}
          />
          {alerts.length > 0 && <PinnedEmergencyBanner alerts={alerts} />}
        </>
      }
      footer={
        !isSearching && (
          <AppButton
            label={joinDetails(
              'See results',
              symptomCount > 0 && formatCount(symptomCount, 'symptom'),
            )}
            accessibilityLabel="See results"
            isDisabled={symptomCount === 0}
            onPress={() => navigation.navigate('CheckResults')}
          />
        )
      }
    >
      {isSearching ? (
        <SymptomSearchResults
          text={searchText.trim()}
          cachedSymptoms={bandSymptoms}
          onClose={clearSearch}
        />
      ) : (
        <QueryView
          query={listQuery}
          errorFooter={<EmergencyHelpButton />}
          staleDetail="Danger signs are still marked."
        >
          {() => (
            <SymptomBrowser
              bandSymptoms={bandSymptoms}
              header={isStale && alerts.length === 0 && <EmergencyHelpButton />}
            />
          )}
        </QueryView>
      )}
    </Screen>
  );
};

export default SymptomStepScreen;
