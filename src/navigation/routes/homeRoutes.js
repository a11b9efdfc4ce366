import HomeTabScreen from '../../screens/home/HomeTabScreen';

export const homeRoutes = [{ name: 'Home', component: HomeTabScreen, path: '', tabIcon: 'home' }];
