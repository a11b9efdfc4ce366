import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../constants/layout';
import ChoiceChips from '../ChoiceChips';

const BabySwitcher = ({ babies, activeBabyId, onSelect }) => {
  const contentWidth = useWindowDimensions().width - 2 * SPACING.lg;
  // A long nickname must not push the second baby, who can be the selected one, off the screen.
  const maxChipWidth = babies.length > 1 ? (contentWidth - SPACING.sm) / 2 : contentWidth;
  return (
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
      maxChipWidth={maxChipWidth}
    />
  );
};

export default BabySwitcher;
