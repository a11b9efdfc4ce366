import HealthLogScreen from '../../screens/healthLog/HealthLogScreen';
import TemperatureFormScreen from '../../screens/healthLog/TemperatureFormScreen';

export const healthLogRoutes = [
  { name: 'HealthLog', component: HealthLogScreen, path: 'health-log' },
  {
    name: 'TemperatureForm',
    component: TemperatureFormScreen,
    path: 'health-log/:babyId/temperature',
  },
];
