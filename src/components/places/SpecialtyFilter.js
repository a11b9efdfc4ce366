import { useState } from 'react';

import { SPECIALTIES } from '../../constants/specialties';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';

const OPTIONS = [
  { value: undefined, label: 'All specialties', icon: 'doctor' },
  ...Object.entries(SPECIALTIES).map(([value, option]) => ({ value, ...option })),
];

/** `specialty` is undefined for all specialties. */
const SpecialtyFilter = ({ specialty, onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { label } = OPTIONS.find((option) => option.value === specialty);
  return (
    <>
      <Chip
        label={label}
        accessibilityLabel={`Specialty: ${label}`}
        trailingIcon="chevron-down"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Specialty"
          options={OPTIONS}
          value={specialty}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default SpecialtyFilter;
