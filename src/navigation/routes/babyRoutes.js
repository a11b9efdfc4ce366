import BabyFormScreen from '../../screens/babies/BabyFormScreen';
import CaregiversScreen from '../../screens/babies/CaregiversScreen';
import JoinBabyScreen from '../../screens/babies/JoinBabyScreen';

export const babyRoutes = [
  { name: 'BabyForm', component: BabyFormScreen, path: 'baby' },
  { name: 'Caregivers', component: CaregiversScreen, path: 'caregivers/:babyId' },
  { name: 'JoinBaby', component: JoinBabyScreen, path: 'join' },
];
