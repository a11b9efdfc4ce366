import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

import Screen from '../../components/Screen';
import { useBaby } from '../../hooks/babies';
import { useMedicationForm } from '../../hooks/useMedicationForm';
import { showToast } from '../../services/toast';
import { listPassedDoses } from '../../utils/medicationForm/passedDoses';
import MissingBabyScreen from '../babies/MissingBabyScreen';
import DetailsStep from './DetailsStep';
import PassedDosesStep from './PassedDosesStep';
import ReviewStep from './ReviewStep';

/** Closes the form. It replaces the other steps, whose guards would intercept the navigation. */
const ClosingStep = ({ title, isNew, babyId }) => {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return;
    showToast(isNew ? 'Medication added.' : 'Changes saved.');
    if (isNew) navigation.popTo('Medications', { babyId });
    else navigation.goBack();
  }, [isFocused, isNew, babyId, navigation]);
  return <Screen title={title} />;
};

/** Edits `savedMedication`, or creates a medication if it is undefined. */
const MedicationSteps = ({ title, savedMedication, getInitialValues }) => {
  const isNew = !savedMedication;
  const [initialValues] = useState(getInitialValues);
  const [saveResult, setSaveResult] = useState(null);
  const [hasAnsweredPassedDoses, setHasAnsweredPassedDoses] = useState(false);
  const { form, drug, isReviewing, closeReview, hasAttemptedSave } = useMedicationForm({
    initialValues,
    isNew,
    onSaved: (medication) => setSaveResult({ medication, savedAt: new Date() }),
  });
  const baby = useBaby(form.values.babyId);
  if (!baby) return <MissingBabyScreen title={title} />;

  if (saveResult) {
    const { medication, savedAt } = saveResult;
    const doses = listPassedDoses({ medication, timeZone: baby.timeZone, now: savedAt });
    return isNew && doses.length > 0 && !hasAnsweredPassedDoses ? (
      <PassedDosesStep
        medication={medication}
        baby={baby}
        doses={doses}
        onAnswered={() => setHasAnsweredPassedDoses(true)}
      />
    ) : (
      <ClosingStep title={title} isNew={isNew} babyId={baby.id} />
    );
  }

  const stepProps = { form, drug, baby };
  if (isReviewing) {
    return <ReviewStep savedMedication={savedMedication} onBack={closeReview} {...stepProps} />;
  }
  return (
    <DetailsStep
      title={title}
      // A save that timed out may have created the medication, which cannot move to another baby.
      canChangeBaby={isNew && !hasAttemptedSave}
      // Recorded doses would otherwise count toward the limits of another ingredient.
      canChangeDrug={!savedMedication?.rxcui}
      {...stepProps}
    />
  );
};

export default MedicationSteps;
