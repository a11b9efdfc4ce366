import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import AppText from '../../components/AppText';
import WeightFields from '../../components/babies/WeightFields';
import Card from '../../components/Card';
import DateTimeField from '../../components/DateTimeField';
import FormIntro from '../../components/FormIntro';
import FormScreen from '../../components/FormScreen';
import FormTextField from '../../components/FormTextField';
import SectionHeader from '../../components/SectionHeader';
import { useBabyForm } from '../../hooks/useBabyForm';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDiscardChangesGuard } from '../../hooks/useDiscardChangesGuard';
import { formatAge } from '../../utils/babyAge';
import { getCalendarDate } from '../../utils/dateFormat';

// The age exposes a wrong year, which would select the advice for another age band.
const describeAge = (birthDate, today) => birthDate && `Age: ${formatAge(birthDate, today)}`;

/** Edits `baby`, or creates a profile if it is undefined. `children` follow the fields. */
const BabyProfileForm = ({ baby, children }) => {
  const navigation = useNavigation();
  const currentTime = useCurrentTime();
  // Edits are relative to this copy, because another caregiver can change `baby` meanwhile.
  const [initialBaby] = useState(baby);
  const form = useBabyForm({
    baby: initialBaby,
    onSaved: () => navigation.isFocused() && navigation.goBack(),
  });
  useDiscardChangesGuard(form);

  return (
    <FormScreen
      title={baby ? 'Baby profile' : 'Add your baby'}
      form={form}
      submitLabel="Save profile"
    >
      <Card>
        {!baby && (
          <FormIntro
            illustration="baby"
            message="The birth date lets us fit the advice to your baby’s age."
          />
        )}
        <FormTextField
          form={form}
          name="nickname"
          label="Nickname"
          placeholder="What you call your baby"
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="done"
        />
        <DateTimeField
          mode="date"
          label="Birth date"
          value={form.values.birthDate}
          hint={describeAge(form.values.birthDate, getCalendarDate(currentTime))}
          maximumDate={currentTime}
          error={form.getFieldError('birthDate')}
          onChange={(birthDate) => form.setFieldValue('birthDate', birthDate)}
        />
      </Card>
      <Card>
        <SectionHeader title="Weight" detail="Optional" />
        <WeightFields form={form} />
        <AppText variant="secondary">A recent weight helps us spot a mistyped dose.</AppText>
      </Card>
      {children}
    </FormScreen>
  );
};

export default BabyProfileForm;
