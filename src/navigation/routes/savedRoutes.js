import SavedScreen from '../../screens/saved/SavedScreen';

export const savedRoutes = [{ name: 'Saved', component: SavedScreen, path: 'saved' }];
