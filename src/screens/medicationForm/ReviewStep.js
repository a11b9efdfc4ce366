import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import AppButton from '../../components/AppButton';
import AppIcon from '../../components/AppIcon';
import AppText from '../../components/AppText';
import InteractionCard from '../../components/drugs/InteractionCard';
import FormSubmitButton from '../../components/FormSubmitButton';
import ListRow from '../../components/ListRow';
import ListSkeleton from '../../components/ListSkeleton';
import FindingsCard from '../../components/medicationForm/FindingsCard';
import ReviewSummaryCard from '../../components/medicationForm/ReviewSummaryCard';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useMedicationReview } from '../../hooks/useMedicationReview';
import { listSeriousWarningKeys } from '../../utils/medicationForm/review';
import { convertToMedication } from '../../utils/medicationForm/values';

const TITLE = 'Check and save';

const ReviewStep = ({ form, drug, baby, savedMedication, onBack }) => {
  const medication = convertToMedication(form.values);
  const review = useMedicationReview({ medication, savedMedication, baby });
  const { findings, interactions, isLoading } = review;
  // Keys instead of a boolean, so that a warning that arrives later needs its own acknowledgement.
  const [acknowledgedKeys, setAcknowledgedKeys] = useState([]);
  const warningKeys = listSeriousWarningKeys(review);
  const isAcknowledged = warningKeys.every((key) => acknowledgedKeys.includes(key));

  useAnnouncement(TITLE);
  usePreventRemove(true, () => {
    if (!form.isSubmitting) onBack();
  });

  const footer = (
    <>
      {warningKeys.length > 0 && (
        <ListRow
          role="checkbox"
          aria-checked={isAcknowledged}
          title="I’ve checked this with the label or the doctor"
          leading={
            <AppIcon
              name={isAcknowledged ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color="primary"
              size={28}
            />
          }
          trailing={null}
          onPress={() => setAcknowledgedKeys(isAcknowledged ? [] : warningKeys)}
        />
      )}
      <FormSubmitButton
        form={form}
        label={isLoading ? 'Checking…' : 'Save medication'}
        isDisabled={isLoading || !isAcknowledged}
      />
    </>
  );

  return (
    <Screen title={TITLE} overline={`For ${baby.nickname}`} footer={footer}>
      <ScreenScrollView>
        <FindingsCard findings={findings.filter(({ level }) => level === 'serious')} />
        {interactions.map((interaction) => (
          <InteractionCard
            key={`${interaction.rxcuiA}-${interaction.rxcuiB}`}
            interaction={interaction}
          />
        ))}
        <ReviewSummaryCard
          medication={medication}
          photo={form.values.photo}
          drug={drug}
          baby={baby}
        />
        {savedMedication?.active === false && (
          <Notice
            icon="pause-circle"
            message="Reminders stay off until you resume this medication."
          />
        )}
        {isLoading ? (
          <ListSkeleton rowCount={2} />
        ) : (
          <FindingsCard findings={findings.filter(({ level }) => level !== 'serious')}>
            {review.hasFailed && (
              <AppButton
                variant="tonal"
                icon="refresh"
                label="Check again"
                onPress={review.retryChecks}
              />
            )}
          </FindingsCard>
        )}
        <AppText variant="secondary">
          These checks are not a diagnosis, and can’t tell you that a dose is right. Follow the
          label and your child’s doctor.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default ReviewStep;
