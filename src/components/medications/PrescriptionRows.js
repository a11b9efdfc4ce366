import { describeCourse, describeFrequency } from '../../utils/doses/courseText';
import ListRow from '../ListRow';

/** The frequency, dates and instructions of `medication`, as rows of a Card. */
const PrescriptionRows = ({ medication }) => (
  <>
    <ListRow icon="clock-outline" {...describeFrequency(medication)} />
    <ListRow icon="calendar-range" tone="tertiary" {...describeCourse(medication)} />
    {medication.instructions ? (
      <ListRow icon="text" tone="accent" title="Instructions" subtitle={medication.instructions} />
    ) : null}
  </>
);

export default PrescriptionRows;
