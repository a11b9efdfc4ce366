import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';

/** Decorative: put the same figure in text beside it. `fraction` is from 0 to 1. */
const ProgressBar = ({ fraction, color = 'primary' }) => {
  const { colors } = useTheme();
  const width = `${Math.min(Math.max(fraction, 0), 1) * 100}%`;
  return (
    <View aria-hidden style={[styles.bar, { backgroundColor: colors.divider }]}>
      <View style={[styles.bar, { backgroundColor: colors[color], width }]} />
    </View>
  );
};

const styles = StyleSheet.create({
  bar: { borderRadius: 3, height: 6 },
});

export default ProgressBar;
