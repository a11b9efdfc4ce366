import { applyForm } from '../../utils/medicationForm/values';
import Card from '../Card';
import FieldFrame from '../FieldFrame';
import MeasurementField from '../MeasurementField';
import SectionHeader from '../SectionHeader';
import SegmentedChoice from '../SegmentedChoice';
import DrugFormField from './DrugFormField';
import StrengthField from './StrengthField';

const UNIT_OPTIONS = [
  { value: 'ml', label: 'mL' },
  { value: 'mg', label: 'mg' },
  { value: 'drops', label: 'drops' },
  { value: 'tablet', label: 'tablet' },
];

const DoseAmountCard = ({ form, drug }) => (
  <Card>
    <SectionHeader title="How much" icon="eyedropper" tone="accent" />
    <StrengthField form={form} drug={drug} />
    <DrugFormField
      value={form.values.form}
      usualForms={drug?.forms}
      onChange={(drugForm) => form.setValues(applyForm(form.values, drugForm))}
    />
    <MeasurementField
      form={form}
      name="doseAmount"
      label="Amount per dose"
      hint="As the label or the doctor says."
      unit={UNIT_OPTIONS.find(({ value }) => value === form.values.doseUnit)?.label}
    />
    <FieldFrame label="Unit" error={form.getFieldError('doseUnit')}>
      <SegmentedChoice
        label="Unit"
        options={UNIT_OPTIONS}
        value={form.values.doseUnit}
        onChange={(doseUnit) => form.setFieldValue('doseUnit', doseUnit)}
      />
    </FieldFrame>
  </Card>
);

export default DoseAmountCard;
