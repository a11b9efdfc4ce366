import { StyleSheet, View } from 'react-native';

import { MIN_TOUCH_SIZE, SPACING } from '../../constants/layout';
import AppButton from '../AppButton';
import AppText from '../AppText';
import SpecialtyFilter from './SpecialtyFilter';

const PlaceListHeader = ({ title, kind, specialty, onChangeSpecialty, onOpenNearestEr }) => (
  <View style={styles.header}>
    <AppText role="heading" variant="cardTitle">
      {title}
    </AppText>
    {kind === 'doctor' && <SpecialtyFilter specialty={specialty} onChange={onChangeSpecialty} />}
    {kind === 'hospital' && (
      <AppButton
        variant="dangerOutlined"
        icon="alert"
        label="Nearest ER"
        onPress={onOpenNearestEr}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    alignContent: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: SPACING.xs,
    justifyContent: 'space-between',
    minHeight: MIN_TOUCH_SIZE,
  },
});

export default PlaceListHeader;
