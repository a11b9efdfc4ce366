import MedicationScreen from '../../screens/medications/MedicationScreen';
import MedicationsScreen from '../../screens/medications/MedicationsScreen';

export const medicationRoutes = [
  { name: 'Medications', component: MedicationsScreen, path: 'medications' },
  { name: 'Medication', component: MedicationScreen, path: 'medications/:medicationId' },
];
