import ConditionDetailScreen from '../../screens/conditions/ConditionDetailScreen';
import ConditionListScreen from '../../screens/conditions/ConditionListScreen';
import EmergencyHelpScreen from '../../screens/emergency/EmergencyHelpScreen';
import SymptomCheckerStack from '../SymptomCheckerStack';

export const conditionRoutes = [
  { name: 'Symptoms', component: SymptomCheckerStack, path: 'symptoms', tabIcon: 'stethoscope' },
  { name: 'EmergencyHelp', component: EmergencyHelpScreen, path: 'emergency' },
  { name: 'Conditions', component: ConditionListScreen, path: 'conditions' },
  { name: 'Condition', component: ConditionDetailScreen, path: 'conditions/:conditionId' },
];
