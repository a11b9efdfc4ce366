import { createStackNavigator } from '@react-navigation/stack';
import { useEffect } from 'react';

import { SymptomSelectionContext } from '../context/SymptomSelectionContext';
import { useActiveBaby } from '../hooks/useActiveBaby';
import { useSymptomSelectionState } from '../hooks/useSymptomSelectionState';
import AgeStepScreen from '../screens/symptoms/AgeStepScreen';
import CheckResultsScreen from '../screens/symptoms/CheckResultsScreen';
import SymptomStepScreen from '../screens/symptoms/SymptomStepScreen';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator();

/** The Symptoms tab. An `ageBand` or `babyId` param starts a new check at step 2. */
const SymptomCheckerStack = ({ navigation, route }) => {
  const screenOptions = useStackScreenOptions();
  const { setActiveBabyId } = useActiveBaby();
  const selection = useSymptomSelectionState(route.params);
  const { isAgeConfirmed, symptoms, startCheck } = selection;
  const { ageBand, babyId } = route.params ?? {};

  useEffect(() => {
    if (!ageBand && !babyId) return;
    if (babyId) setActiveBabyId(babyId);
    startCheck({ ageBand, babyId });
    // Lets the same params start another check later.
    navigation.setParams({ ageBand: undefined, babyId: undefined });
  }, [ageBand, babyId, navigation, setActiveBabyId, startCheck]);

  return (
    <SymptomSelectionContext value={selection}>
      <Stack.Navigator screenOptions={screenOptions}>
        {isAgeConfirmed ? (
          <Stack.Screen name="SymptomStep" component={SymptomStepScreen} />
        ) : (
          <Stack.Screen
            name="AgeStep"
            component={AgeStepScreen}
            options={{ animationTypeForReplace: 'pop' }}
          />
        )}
        {symptoms.length > 0 && <Stack.Screen name="CheckResults" component={CheckResultsScreen} />}
      </Stack.Navigator>
    </SymptomSelectionContext>
  );
};

export default SymptomCheckerStack;
