import { getDrugForm } from '../../constants/drugForms';
import { formatCalendarDate } from '../../utils/dateFormat';
import { formatDose } from '../../utils/doseFormat';
import { formatTimes } from '../../utils/doses/doseText';
import { formatCount, joinDetails } from '../../utils/text';
import AppText from '../AppText';
import Card from '../Card';
import DividedRows from '../DividedRows';
import ListRow from '../ListRow';
import MediaRow from '../MediaRow';
import Notice from '../Notice';
import CourseProgress from './CourseProgress';
import MedicationPicture from './MedicationPicture';

const PICTURE_SIZE = 72;

const formatDates = ({ startDate, endDate }) =>
  endDate
    ? `${formatCalendarDate(startDate)} to ${formatCalendarDate(endDate)}`
    : `From ${formatCalendarDate(startDate)}, with no end date`;

const formatLimits = ({ minIntervalHours, maxDosesPerDay }) =>
  [
    minIntervalHours && `At least ${formatCount(minIntervalHours, 'hour')} apart`,
    maxDosesPerDay && `At most ${formatCount(maxDosesPerDay, 'dose')} in 24 hours`,
  ]
    .filter(Boolean)
    .join('\n');

const MedicationSummaryCard = ({ medication, today, onOpenDrug }) => {
  const { doseAmount, doseUnit, form, instructions, rxcui, strength } = medication;
  const limits = formatLimits(medication);
  return (
    <Card>
      <MediaRow
        leading={<MedicationPicture medication={medication} size={PICTURE_SIZE} />}
        isLeadingEssential
      >
        <AppText variant="title">{formatDose(doseAmount, doseUnit)}</AppText>
        <AppText variant="secondary">{joinDetails(getDrugForm(form).label, strength)}</AppText>
      </MediaRow>
      <CourseProgress medication={medication} today={today} />
      <DividedRows>
        <ListRow icon="alarm" title={formatTimes(medication)} subtitle={formatDates(medication)} />
        {limits ? (
          <ListRow icon="timer-sand" tone="warning" title="Limits" subtitle={limits} />
        ) : null}
        {instructions ? (
          <ListRow
            icon="text-box-outline"
            tone="success"
            title="Instructions"
            subtitle={instructions}
          />
        ) : null}
        {rxcui ? (
          <ListRow
            icon="book-open-variant"
            tone="tertiary"
            title="About this medicine"
            subtitle="Side effects and when to call"
            onPress={onOpenDrug}
          />
        ) : null}
      </DividedRows>
      {!rxcui && (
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
