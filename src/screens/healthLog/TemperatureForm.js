import { useNavigation } from '@react-navigation/native';

import Card from '../../components/Card';
import FormScreen from '../../components/FormScreen';
import ReadingDetailsCard from '../../components/healthLog/ReadingDetailsCard';
import TemperatureAdvice from '../../components/healthLog/TemperatureAdvice';
import MeasurementField from '../../components/MeasurementField';
import SegmentedChoice from '../../components/SegmentedChoice';
import { useEntriesQuery } from '../../hooks/healthLog';
import { useDiscardChangesGuard } from '../../hooks/useDiscardChangesGuard';
import { useDoseViewer } from '../../hooks/useDoseViewer';
import { useTemperatureForm } from '../../hooks/useTemperatureForm';
import { showToast } from '../../services/toast';
import { getTemperatureAdvice } from '../../utils/healthLog/advice';
import { formatTemperature } from '../../utils/healthLog/temperature';
import { convertFormToReading, parseTemperatureInput } from '../../utils/healthLog/temperatureForm';
import { sortByObservedAt } from '../../utils/healthLog/timeline';

const UNIT_OPTIONS = [
  { value: 'F', label: '°F' },
  { value: 'C', label: '°C' },
];

const TemperatureForm = ({ baby }) => {
  const navigation = useNavigation();
  const viewer = useDoseViewer(baby);
  const { data: entries = [] } = useEntriesQuery(baby.id);
  const form = useTemperatureForm({
    baby,
    lastTemperature: entries.filter((entry) => entry.temperature).at(-1)?.temperature,
    onSaved: ({ temperature }) => {
      showToast(`${formatTemperature(temperature)} saved for ${baby.nickname}.`);
      navigation.popTo('HealthLog');
    },
  });
  useDiscardChangesGuard(form);

  const input = parseTemperatureInput(form.values.degrees, form.values.unit);
  const reading = convertFormToReading(form.values, { baby, now: viewer.now });
  // While the screen closes, `entries` already holds the saved reading.
  const otherEntries = entries.filter(({ id }) => id !== form.values.id);
  // Evaluated at the time of the reading, so that one from an earlier day also gets its advice.
  const advice =
    reading &&
    getTemperatureAdvice({
      baby,
      entries: sortByObservedAt([...otherEntries, reading]),
      now: new Date(reading.observedAt),
    });

  return (
    <FormScreen form={form} title="Add temperature" submitLabel="Save">
      <Card>
        <MeasurementField
          autoFocus
          form={form}
          name="degrees"
          label={`${baby.nickname}’s temperature`}
          hint={input.isOtherUnit && input.error}
          unit={`°${form.values.unit}`}
        />
        <SegmentedChoice
          label="Unit"
          options={UNIT_OPTIONS}
          value={form.values.unit}
          onChange={(unit) => form.setFieldValue('unit', unit)}
        />
      </Card>
      {advice && (
        <TemperatureAdvice
          advice={advice}
          onOpenNearestEr={() => navigation.navigate('NearestEr')}
        />
      )}
      <ReadingDetailsCard form={form} viewer={viewer} />
    </FormScreen>
  );
};

export default TemperatureForm;
