import { useCallback, useState } from 'react';

import ConditionIndex from '../../components/conditions/ConditionIndex';
import ConditionSummaryCard from '../../components/conditions/ConditionSummaryCard';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import Screen from '../../components/Screen';
import ScreenList from '../../components/ScreenList';
import SearchField from '../../components/SearchField';
import StatePanel from '../../components/StatePanel';
import { useConditionListQuery } from '../../hooks/conditions';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { useScrollReset } from '../../hooks/useScrollReset';
import { openTab } from '../../navigation/openTab';
import SavedItemsLink from '../saved/SavedItemsLink';
import EmergencyHelpButton from '../symptoms/EmergencyHelpButton';

const ConditionListScreen = ({ navigation }) => {
  const [searchText, setSearchText] = useState('');
  const query = useConditionListQuery(useDebouncedValue(searchText.trim()));
  const scrollRef = useScrollReset(query.data?.text);
  const openCondition = useCallback(
    (conditionId) => navigation.navigate('Condition', { conditionId }),
    [navigation],
  );

  const emptyPanel = (
    <StatePanel
      illustration="search"
      title="No condition found"
      message="Try another name, or tell us what you see."
      action={{
        label: 'Check symptoms',
        icon: 'stethoscope',
        onPress: () => openTab(navigation, 'Symptoms'),
      }}
    />
  );

  return (
    <Screen
      title="Conditions"
      pinned={
        <SearchField
          label="Search conditions"
          placeholder="Search, like “ear infection”"
          value={searchText}
          onChangeText={setSearchText}
        />
      }
    >
      <QueryView
        query={query}
        skeleton={<PageSkeleton />}
        errorFooter={
          <>
            <SavedItemsLink type="condition" />
            <EmergencyHelpButton />
          </>
        }
      >
        {({ text, conditions }) =>
          text ? (
            <ScreenList
              ref={scrollRef}
              data={conditions}
              renderItem={({ item }) => (
                <ConditionSummaryCard condition={item} onOpen={openCondition} />
              )}
              ListEmptyComponent={emptyPanel}
            />
          ) : (
            <ConditionIndex
              conditions={conditions}
              onOpen={openCondition}
              onRefresh={query.refetch}
              ListEmptyComponent={emptyPanel}
            />
          )
        }
      </QueryView>
    </Screen>
  );
};

export default ConditionListScreen;
