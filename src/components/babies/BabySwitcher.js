import ChoiceChips from '../ChoiceChips';

const BabySwitcher = ({ babies, activeBabyId, onSelect }) => (
  <ChoiceChips
    isScrollable
    label="Baby"
    options={babies.map(({ id, nickname }) => ({
      value: id,
      label: nickname,
      icon: 'baby-face-outline',
    }))}
    value={activeBabyId}
    onChange={onSelect}
  />
);

export default BabySwitcher;
