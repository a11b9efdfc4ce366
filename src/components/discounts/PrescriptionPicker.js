import { formatQuantity } from '../../utils/prescriptionFormat';
import AppText from '../AppText';
import Card from '../Card';
import ChoiceChips from '../ChoiceChips';
import SectionHeader from '../SectionHeader';

/** A choice among `options`, each `{ strength, quantity, unit }`. */
const PrescriptionPicker = ({ options, selectedOption, onChange }) => {
  const strengths = [...new Set(options.map((option) => option.strength))];
  const listOptions = (strength) => options.filter((option) => option.strength === strength);

  const selectOption = (strength, quantity) => {
    const candidates = listOptions(strength);
    onChange(candidates.find((option) => option.quantity === quantity) ?? candidates[0]);
  };

  return (
    <Card>
      <SectionHeader title="Strength" />
      <ChoiceChips
        label="Strength"
        options={strengths.map((strength) => ({ value: strength, label: strength }))}
        value={selectedOption.strength}
        onChange={(strength) => selectOption(strength, selectedOption.quantity)}
      />
      <SectionHeader title="Quantity" />
      <ChoiceChips
        label="Quantity"
        options={listOptions(selectedOption.strength).map((option) => ({
          value: option.quantity,
          label: formatQuantity(option),
        }))}
        value={selectedOption.quantity}
        onChange={(quantity) => selectOption(selectedOption.strength, quantity)}
      />
      <AppText variant="secondary">
        Pick what’s on the prescription. If it isn’t here, we have no coupon for it.
      </AppText>
    </Card>
  );
};

export default PrescriptionPicker;
