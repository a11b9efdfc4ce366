import FindCareScreen from '../../screens/places/FindCareScreen';
import NearestErScreen from '../../screens/places/NearestErScreen';
import PlaceScreen from '../../screens/places/PlaceScreen';

export const placeRoutes = [
  { name: 'Doctors', component: FindCareScreen, path: 'doctors', tabIcon: 'map-marker' },
  {
    name: 'Place',
    component: PlaceScreen,
    path: { path: 'places/:placeId', parse: { distanceKm: Number } },
  },
  { name: 'NearestEr', component: NearestErScreen, path: 'nearest-er' },
];
