import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { getDrugForm } from '../../constants/drugForms';
import { SPACING } from '../../constants/layout';
import { formatDose } from '../../utils/doseFormat';
import { formatDrugName } from '../../utils/drugNames';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import MediaRow from '../MediaRow';
import MedicationPicture from '../medications/MedicationPicture';
import PrescriptionRows from '../medications/PrescriptionRows';

const ReviewSummaryCard = ({ medication, photo, drug, baby }) => {
  const { displayName, strength, form, doseAmount, doseUnit } = medication;
  const drugName = drug && formatDrugName(drug.name);
  return (
    <Card>
      <MediaRow
        leading={<MedicationPicture medication={{ form, pillPhotoUri: photo?.uri }} size={64} />}
        isLeadingEssential={Boolean(photo)}
      >
        <AppText role="heading" variant="heading">
          {displayName}
        </AppText>
        <AppText variant="secondary">
          {joinDetails(drugName !== displayName && drugName, strength || getDrugForm(form).label)}
        </AppText>
      </MediaRow>
      <View accessible style={styles.dose}>
        <AppText variant="title" color="primary">
          {formatDose(doseAmount, doseUnit)}
        </AppText>
        <AppText variant="bodyStrong" style={styles.recipient}>
          {`per dose for ${baby.nickname}`}
        </AppText>
      </View>
      <Divider />
      <PrescriptionRows medication={medication} />
    </Card>
  );
};

const styles = StyleSheet.create({
  dose: { alignItems: 'baseline', columnGap: SPACING.sm, flexDirection: 'row', flexWrap: 'wrap' },
  recipient: { flexShrink: 1 },
});

export default ReviewSummaryCard;
