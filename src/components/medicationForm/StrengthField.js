import { useState } from 'react';

import { applyStrength } from '../../utils/medicationForm/values';
import AppButton from '../AppButton';
import FormTextField from '../FormTextField';
import OptionSheet from '../OptionSheet';
import PickerField from '../PickerField';

const LABEL = 'Strength (optional)';

/** Offers the strengths of `drug`, which is undefined for a medicine outside the reference. */
const StrengthField = ({ form, drug }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { strength } = form.values;
  const closeSheet = () => setIsSheetOpen(false);
  const textFieldProps = {
    form,
    name: 'strength',
    placeholder: 'As on the label',
    autoCapitalize: 'none',
    autoComplete: 'off',
    autoCorrect: false,
    enterKeyHint: 'done',
  };

  if (!drug?.strengths.length) return <FormTextField label={LABEL} {...textFieldProps} />;
  return (
    <>
      <PickerField
        label={LABEL}
        text={strength}
        error={form.getFieldError('strength')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Strength on the label"
          options={[
            ...drug.strengths.map((value) => ({ value, label: value })),
            { value: '', label: 'Not sure' },
          ]}
          value={strength}
          onSelect={(value) => form.setValues(applyStrength(form.values, value, drug))}
          onDismiss={closeSheet}
        >
          <FormTextField
            label="Or type the strength"
            onSubmitEditing={closeSheet}
            {...textFieldProps}
          />
          <AppButton variant="tonal" label="Done" onPress={closeSheet} />
        </OptionSheet>
      )}
    </>
  );
};

export default StrengthField;
