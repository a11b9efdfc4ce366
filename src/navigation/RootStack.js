import { createStackNavigator } from '@react-navigation/stack';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import AppSync from './AppSync';
import MainTabs from './MainTabs';
import { stackRoutes } from './routes';

const Stack = createStackNavigator();

const RootStack = () => {
  const animation = useReducedMotion() ? 'none' : undefined;
  return (
    <>
      <Stack.Navigator screenOptions={{ headerShown: false, cardStyle: styles.card, animation }}>
        <Stack.Screen name="Tabs" component={MainTabs} />
        {stackRoutes.map(({ name, component, options }) => (
          <Stack.Screen key={name} name={name} component={component} options={options} />
        ))}
      </Stack.Navigator>
      <AppSync />
    </>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});

export default RootStack;
