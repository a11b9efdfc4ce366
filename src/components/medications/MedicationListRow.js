import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import ListRow from '../ListRow';
import MedicationPicture from './MedicationPicture';

const MIN_WIDTH_FOR_TRAILING = 370;

/**
 * A ListRow with a picture. `accessory` trails the text, or is under it on a narrow screen. It
 * defaults to ListRow's chevron, which null removes.
 */
const MedicationListRow = ({ medication, accessory, children, ...rowProps }) => {
  const { width, fontScale } = useWindowDimensions();
  const isStacked = Boolean(accessory) && width / fontScale < MIN_WIDTH_FOR_TRAILING;
  return (
    <ListRow
      leading={<MedicationPicture medication={medication} />}
      isLeadingEssential={Boolean(medication.pillPhotoUri)}
      trailing={isStacked ? null : accessory}
      {...rowProps}
    >
      {children}
      {isStacked && <View style={styles.stackedAccessory}>{accessory}</View>}
    </ListRow>
  );
};

const styles = StyleSheet.create({
  stackedAccessory: { marginTop: SPACING.sm },
});

export default MedicationListRow;
