import { useState } from 'react';

import { DRUG_FORMS, getDrugForm } from '../../constants/drugForms';
import OptionSheet from '../OptionSheet';
import PickerField from '../PickerField';

/** Offers every form, with `usualForms` first. */
const DrugFormField = ({ value, usualForms = [], onChange }) => {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const forms = [...new Set([...usualForms, ...Object.keys(DRUG_FORMS)])];
  return (
    <>
      <PickerField
        label="Form"
        text={getDrugForm(value).label}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <OptionSheet
          title="Form"
          options={forms.map((form) => ({ value: form, ...getDrugForm(form) }))}
          value={value}
          onSelect={onChange}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
};

export default DrugFormField;
