import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

export const useStackScreenOptions = () => {
  const animation = useReducedMotion() ? 'none' : undefined;
  return { headerShown: false, cardStyle: styles.card, animation };
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
