import { createStackNavigator } from '@react-navigation/stack';

import AppSync from './AppSync';
import MainTabs from './MainTabs';
import { stackRoutes } from './routes';
import { useStackScreenOptions } from './useStackScreenOptions';

const Stack = createStackNavigator();

const RootStack = () => {
  const screenOptions = useStackScreenOptions();
  return (
    <>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {stackRoutes.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      <AppSync />
    </>
  );
};

export default RootStack;
