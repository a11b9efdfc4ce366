import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { tabRoutes } from './routes';
import TabBar from './TabBar';

const Tab = createBottomTabNavigator();

const MainTabs = () => (
  <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
    {tabRoutes.map(({ name, component, tabIcon }) => (
      <Tab.Screen key={name} name={name} component={component} options={{ tabIcon }} />
    ))}
  </Tab.Navigator>
);

export default MainTabs;
