import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { array, object, string } from 'yup';

import FormScreen from '../../components/FormScreen';
import PassedDoseCard from '../../components/medicationForm/PassedDoseCard';
import Notice from '../../components/Notice';
import { useServices } from '../../context/ServicesContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useApiForm } from '../../hooks/useApiForm';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useDiscardChangesGuard } from '../../hooks/useDiscardChangesGuard';
import { recordDose } from '../../services/doses/recordDose';
import { convertToInstant } from '../../utils/doses/calendar';
import { formatDoseTitle } from '../../utils/doses/doseText';
import { convertAnswerToRecord, isStillDue } from '../../utils/medicationForm/passedDoses';

const createValidationSchema = (date, timeZone) =>
  object({
    answers: array(
      object({
        answer: string().required('Choose an answer.'),
        givenTime: string().test(
          'not-in-future',
          'Choose a time that has already passed.',
          (givenTime, { parent }) =>
            parent.answer !== 'yes' || convertToInstant(date, givenTime, timeZone) <= new Date(),
        ),
      }),
    ),
  });

/** Asks whether each of `doses`, the result of listPassedDoses, was given. */
const PassedDosesStep = ({ medication, baby, doses, onAnswered }) => {
  const services = useServices();
  const currentTime = useCurrentTime();
  const { timeZone } = baby;
  const { doseAmount, doseUnit } = medication;
  const savedMessage = `${medication.displayName} is saved`;
  const [initialValues] = useState(() => ({
    answers: doses.map(({ time }) => ({ recordId: randomUUID(), answer: '', givenTime: time })),
  }));

  const recordAnswer = async ({ recordId, answer, givenTime }, dose) => {
    const record = convertAnswerToRecord({ dose, answer, givenTime, timeZone, now: new Date() });
    if (!record) return;
    await recordDose(services, {
      id: recordId,
      babyId: baby.id,
      medicationId: medication.id,
      medicationName: medication.displayName,
      scheduledAt: dose.scheduledAt.toISOString(),
      doseAmount,
      doseUnit,
      ...record,
    });
  };

  const form = useApiForm({
    initialValues,
    validationSchema: createValidationSchema(doses[0].date, timeZone),
    onSubmit: async ({ answers }) => {
      await Promise.all(answers.map((answer, index) => recordAnswer(answer, doses[index])));
      onAnswered();
    },
  });
  useDiscardChangesGuard(form);
  useAnnouncement(savedMessage);

  return (
    <FormScreen
      title="Earlier today"
      overline={`For ${baby.nickname}`}
      form={form}
      submitLabel="Finish"
    >
      <Notice
        tone="success"
        icon="check-circle"
        title={savedMessage}
        message="One last thing, so that no dose is given twice today."
      />
      {doses.map((dose, index) => (
        <PassedDoseCard
          key={dose.time}
          form={form}
          name={`answers.${index}`}
          time={dose.time}
          doseTitle={formatDoseTitle({ medication, doseAmount, doseUnit })}
          isDue={isStillDue(dose, currentTime)}
        />
      ))}
    </FormScreen>
  );
};

export default PassedDosesStep;
