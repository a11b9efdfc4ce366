import { useNextField } from '../../hooks/useNextField';
import { getWeightFields, parseWeightFields } from '../../utils/weightInput';
import FieldGrid from '../FieldGrid';
import FormTextField from '../FormTextField';
import SegmentedChoice from '../SegmentedChoice';

const UNIT_OPTIONS = [
  { value: 'us', label: 'lb and oz' },
  { value: 'metric', label: 'kg' },
];

const WeightFields = ({ form }) => {
  const [ouncesRef, poundsProps] = useNextField();
  const fieldProps = { form, inputMode: 'decimal', enterKeyHint: 'done' };

  const convertFields = (unitSystem) => {
    const { weightKg, errors } = parseWeightFields(form.values);
    const convertedFields = errors ? {} : getWeightFields(weightKg);
    form.setValues({ ...form.values, ...convertedFields, unitSystem });
  };

  return (
    <>
      <SegmentedChoice
        label="Weight unit"
        options={UNIT_OPTIONS}
        value={form.values.unitSystem}
        onChange={convertFields}
      />
      {form.values.unitSystem === 'metric' ? (
        <FormTextField name="kilograms" label="Kilograms" {...fieldProps} />
      ) : (
        <FieldGrid minColumnWidth={100}>
          <FormTextField name="pounds" label="Pounds" {...fieldProps} {...poundsProps} />
          <FormTextField ref={ouncesRef} name="ounces" label="Ounces" {...fieldProps} />
        </FieldGrid>
      )}
    </>
  );
};

export default WeightFields;
