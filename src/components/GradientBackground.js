import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';

const START = { x: 0, y: 0 };
const END = { x: 1, y: 1 };

const GradientBackground = ({ children, style }) => {
  const { gradient } = useTheme();
  return (
    <LinearGradient colors={gradient} start={START} end={END} style={[styles.background, style]}>
      {children}
    </LinearGradient>
  );
};

const styles = StyleSheet.create({
  background: { flex: 1 },
});

export default GradientBackground;
