import { Children } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../constants/layout';

/** Fields side by side. They stack when a column would be under `minColumnWidth` at 100% text. */
const FieldGrid = ({ minColumnWidth, children }) => {
  const { fontScale } = useWindowDimensions();
  const cellStyle = [styles.cell, { flexBasis: minColumnWidth * fontScale }];
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => (
        <View style={cellStyle}>{child}</View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  cell: { flexGrow: 1, flexShrink: 1 },
});

export default FieldGrid;
