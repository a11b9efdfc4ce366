import Card from '../Card';
import FormTextField from '../FormTextField';
import SectionHeader from '../SectionHeader';
import PhotoField from './PhotoField';

const ReminderDetailsCard = ({ form }) => (
  <Card>
    <SectionHeader title="With each dose" icon="bell" tone="success" />
    {form.values.rxcui && (
      <FormTextField
        form={form}
        name="displayName"
        label="Name to show"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
    )}
    <FormTextField
      multiline
      form={form}
      name="instructions"
      label="Instructions (optional)"
      placeholder="Like “Shake well”"
      autoComplete="off"
    />
    <PhotoField
      photo={form.values.photo}
      drugForm={form.values.form}
      onChange={(photo) => form.setFieldValue('photo', photo)}
    />
  </Card>
);

export default ReminderDetailsCard;
