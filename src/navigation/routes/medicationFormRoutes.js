import MedicationFormScreen from '../../screens/medicationForm/MedicationFormScreen';

export const medicationFormRoutes = [
  { name: 'MedicationForm', component: MedicationFormScreen, path: 'medication-form' },
];
