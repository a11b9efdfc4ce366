import DrugGuideScreen from '../../screens/drugs/DrugGuideScreen';
import DrugScreen from '../../screens/drugs/DrugScreen';
import InteractionsScreen from '../../screens/drugs/InteractionsScreen';

export const drugRoutes = [
  { name: 'Drugs', component: DrugGuideScreen, path: 'drugs' },
  { name: 'Drug', component: DrugScreen, path: 'drugs/:rxcui' },
  { name: 'Interactions', component: InteractionsScreen, path: 'interactions' },
];
