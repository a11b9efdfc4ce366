import Chip from './Chip';
import ChipGroup from './ChipGroup';

/** A single choice among `options`, each `{ value, label, icon }`. `label` names the group. */
const ChoiceChips = ({ label, options, value, onChange, isScrollable, maxChipWidth }) => (
  <ChipGroup role="radiogroup" aria-label={label} isScrollable={isScrollable}>
    {options.map((option) => (
      <Chip
        key={String(option.value)}
        role="radio"
        label={option.label}
        icon={option.icon}
        isSelected={option.value === value}
        maxWidth={maxChipWidth}
        onPress={() => onChange(option.value)}
      />
    ))}
  </ChipGroup>
);

export default ChoiceChips;
