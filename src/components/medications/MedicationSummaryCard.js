import { Divider } from 'react-native-paper';

import { getDrugForm } from '../../constants/drugForms';
import { formatDose } from '../../utils/doseFormat';
import { joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import ListRow from '../ListRow';
import MediaRow from '../MediaRow';
import Notice from '../Notice';
import CourseProgress from './CourseProgress';
import MedicationPicture from './MedicationPicture';
import PrescriptionRows from './PrescriptionRows';

const ILLUSTRATION_SIZE = 72;
const PHOTO_SIZE = 112;

const MedicationSummaryCard = ({ medication, today, onOpenDrug }) => {
  const { doseAmount, doseUnit, form, pillPhotoUri, rxcui, strength } = medication;
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {medication.displayName}
      </AppText>
      <MediaRow
        leading={
          <MedicationPicture
            medication={medication}
            size={pillPhotoUri ? PHOTO_SIZE : ILLUSTRATION_SIZE}
          />
        }
        isLeadingEssential={Boolean(pillPhotoUri)}
      >
        <AppText variant="title" color="primary">
          {formatDose(doseAmount, doseUnit)}
        </AppText>
        <AppText variant="secondary">{joinDetails(getDrugForm(form).label, strength)}</AppText>
      </MediaRow>
      <CourseProgress medication={medication} today={today} />
      <PrescriptionRows medication={medication} />
      <Divider />
      {rxcui ? (
        <ListRow
          icon="book-open-variant"
          tone="success"
          title="About this medicine"
          subtitle="Side effects, when to call"
          onPress={onOpenDrug}
        />
      ) : (
        <Notice
          tone="warning"
          title="Not checked"
          message="This isn’t matched to our drug guide, so we can’t check its age limits, interactions or shared ingredients."
        />
      )}
    </Card>
  );
};

export default MedicationSummaryCard;
