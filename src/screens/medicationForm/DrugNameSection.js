import { useState } from 'react';
import { Keyboard } from 'react-native';

import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import DrugPicture from '../../components/drugs/DrugPicture';
import FieldFrame from '../../components/FieldFrame';
import FormTextField from '../../components/FormTextField';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import RoundButton from '../../components/RoundButton';
import { formatDrugName } from '../../utils/drugNames';
import { applyDrug, removeDrug } from '../../utils/medicationForm/values';
import DrugSuggestions from '../drugs/DrugSuggestions';

/** `drug` is undefined until it has loaded. */
const SelectedDrugCard = ({ form, drug, canChangeDrug }) => (
  <Card>
    <FieldFrame label="Medicine" error={form.getFieldError('rxcui')}>
      <ListRow
        leading={<DrugPicture form={form.values.form} size={48} />}
        title={drug ? formatDrugName(drug.name) : form.values.displayName}
        subtitle={drug?.category || 'From the drug guide'}
        trailing={
          canChangeDrug && (
            <RoundButton
              icon="close"
              label="Change medicine"
              background="neutralContainer"
              onPress={() => form.setValues(removeDrug(form.values))}
            />
          )
        }
      />
    </FieldFrame>
  </Card>
);

const DrugSearch = ({ form }) => {
  const [isSearching, setIsSearching] = useState(false);
  const typedName = form.values.displayName.trim();

  const changeName = (text) => {
    form.setFieldValue('displayName', text);
    setIsSearching(true);
  };

  const keepTypedName = () => {
    Keyboard.dismiss();
    setIsSearching(false);
  };

  return (
    <>
      <Card>
        <FormTextField
          form={form}
          name="displayName"
          label="Medicine name"
          placeholder="Brand or ingredient"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          onChangeText={changeName}
        />
        {typedName !== '' && !isSearching && (
          <Notice
            tone="warning"
            icon="help-circle"
            title="Not checked"
            message="We can check age limits and interactions only for a medicine from our drug guide."
            action={{ label: 'Find it in the guide', onPress: () => setIsSearching(true) }}
          />
        )}
      </Card>
      {typedName !== '' && isSearching && (
        <>
          <DrugSuggestions
            text={typedName}
            onSelect={(drug) => form.setValues(applyDrug(form.values, drug))}
          />
          <AppButton variant="outlined" label="Use the name as typed" onPress={keepTypedName} />
        </>
      )}
    </>
  );
};

const DrugNameSection = ({ form, ...drugProps }) =>
  form.values.rxcui ? <SelectedDrugCard form={form} {...drugProps} /> : <DrugSearch form={form} />;

export default DrugNameSection;
