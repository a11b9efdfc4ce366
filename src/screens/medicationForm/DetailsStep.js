import { useRef } from 'react';

import BabySwitcher from '../../components/babies/BabySwitcher';
import FormSubmitButton from '../../components/FormSubmitButton';
import CourseDatesCard from '../../components/medicationForm/CourseDatesCard';
import DoseAmountCard from '../../components/medicationForm/DoseAmountCard';
import FrequencyCard from '../../components/medicationForm/FrequencyCard';
import ReminderDetailsCard from '../../components/medicationForm/ReminderDetailsCard';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useDiscardChangesGuard } from '../../hooks/useDiscardChangesGuard';
import DrugNameSection from './DrugNameSection';
import FormSection from './FormSection';

const FIELDS_BY_SECTION = {
  name: ['displayName'],
  amount: ['strength', 'doseAmount', 'doseUnit'],
  frequency: ['times', 'minIntervalHours', 'maxDosesPerDay'],
  dates: ['startDate', 'endDate'],
  details: ['instructions'],
};

const DetailsStep = ({ title, form, drug, baby, canChangeBaby, canChangeDrug }) => {
  const { babies } = useActiveBaby();
  const scrollViewRef = useRef(null);
  const sectionOffsetsRef = useRef({});
  useDiscardChangesGuard(form);

  const findInvalidSection = (getError) => {
    const section = Object.keys(FIELDS_BY_SECTION).find((name) =>
      FIELDS_BY_SECTION[name].some(getError),
    );
    // The name of a drug from the reference is edited in the last section.
    return section === 'name' && form.values.rxcui ? 'details' : section;
  };

  const scrollToSection = (section) =>
    scrollViewRef.current?.scrollTo({ y: sectionOffsetsRef.current[section] });

  const saveOffset = (section, offset) => {
    const isFirstLayout = !(section in sectionOffsetsRef.current);
    sectionOffsetsRef.current[section] = offset;
    // This step mounts with an error when the server has refused a field.
    if (isFirstLayout && section === findInvalidSection(form.getFieldError)) {
      scrollToSection(section);
    }
  };

  const submitAndShowFirstError = async () => {
    await form.submitForm();
    const errors = await form.validateForm();
    const section = findInvalidSection((field) => errors[field]);
    if (section) scrollToSection(section);
  };

  return (
    <Screen
      title={title}
      overline={`For ${baby.nickname}`}
      footer={<FormSubmitButton form={form} label="Review" onPress={submitAndShowFirstError} />}
    >
      <ScreenScrollView ref={scrollViewRef}>
        {canChangeBaby && babies.length > 1 && (
          <BabySwitcher
            babies={babies}
            activeBabyId={baby.id}
            onSelect={(babyId) => form.setFieldValue('babyId', babyId)}
          />
        )}
        <FormSection name="name" onOffsetChange={saveOffset}>
          <DrugNameSection form={form} drug={drug} canChangeDrug={canChangeDrug} />
        </FormSection>
        <FormSection name="amount" onOffsetChange={saveOffset}>
          <DoseAmountCard form={form} drug={drug} />
        </FormSection>
        <FormSection name="frequency" onOffsetChange={saveOffset}>
          <FrequencyCard form={form} timeZone={baby.timeZone} />
        </FormSection>
        <FormSection name="dates" onOffsetChange={saveOffset}>
          <CourseDatesCard form={form} />
        </FormSection>
        <FormSection name="details" onOffsetChange={saveOffset}>
          <ReminderDetailsCard form={form} />
        </FormSection>
      </ScreenScrollView>
    </Screen>
  );
};

export default DetailsStep;
