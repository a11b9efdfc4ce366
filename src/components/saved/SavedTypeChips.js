import { SAVED_TYPES } from '../../constants/savedTypes';
import { joinDetails } from '../../utils/text';
import ChoiceChips from '../ChoiceChips';

/** One chip for each saved type, with its number of `items`. */
const SavedTypeChips = ({ items, value, onChange }) => {
  const options = Object.entries(SAVED_TYPES).map(([type, { label }]) => ({
    value: type,
    label: joinDetails(label, items.filter((item) => item.type === type).length),
  }));
  return <ChoiceChips label="Type" options={options} value={value} onChange={onChange} />;
};

export default SavedTypeChips;
