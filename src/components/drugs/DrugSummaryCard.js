import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { formatDrugName } from '../../utils/drugNames';
import AppText from '../AppText';
import Card from '../Card';
import ReviewStatus from '../ReviewStatus';
import DrugPicture from './DrugPicture';

const PICTURE_SIZE = 80;

const DrugSummaryCard = ({ drug }) => (
  <Card>
    <View style={styles.heading}>
      <DrugPicture imageUrl={drug.pillImageUrl} form={drug.forms[0]} size={PICTURE_SIZE} />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading">
          {formatDrugName(drug.name)}
        </AppText>
        {drug.category ? <AppText color="secondaryText">{drug.category}</AppText> : null}
      </View>
    </View>
    <ReviewStatus reviewedBy={drug.reviewedBy} reviewedAt={drug.reviewedAt} />
  </Card>
);

const styles = StyleSheet.create({
  // A long name moves below the picture instead of breaking inside a word.
  heading: { alignItems: 'center', flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  titles: { maxWidth: '100%' },
});

export default DrugSummaryCard;
