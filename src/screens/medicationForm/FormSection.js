import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';

/** Reports its vertical offset in the scroll view as `onOffsetChange(name, offset)`. */
const FormSection = ({ name, onOffsetChange, children }) => (
  <View
    onLayout={({ nativeEvent }) => onOffsetChange(name, nativeEvent.layout.y)}
    style={styles.section}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});

export default FormSection;
