import { StyleSheet, View } from 'react-native';

import { SPACING } from '../../constants/layout';
import { useNextField } from '../../hooks/useNextField';
import { getWeightFields, parseWeightFields } from '../../utils/weightInput';
import FormTextField from '../FormTextField';
import SegmentedChoice from '../SegmentedChoice';

const UNIT_OPTIONS = [
  { value: 'us', label: 'lb and oz' },
  { value: 'metric', label: 'kg' },
];

const WeightFields = ({ form }) => {
  const [ouncesRef, poundsProps] = useNextField();
  const fieldProps = { form, inputMode: 'decimal', enterKeyHint: 'done', style: styles.field };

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
      <View style={styles.row}>
        {form.values.unitSystem === 'metric' ? (
          <FormTextField name="kilograms" label="Kilograms" {...fieldProps} />
        ) : (
          <>
            <FormTextField name="pounds" label="Pounds" {...fieldProps} {...poundsProps} />
            <FormTextField ref={ouncesRef} name="ounces" label="Ounces" {...fieldProps} />
          </>
        )}
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md },
  field: { flex: 1 },
});

export default WeightFields;
