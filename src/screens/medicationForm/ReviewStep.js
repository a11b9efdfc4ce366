import { usePreventRemove } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import InteractionCard from '../../components/drugs/InteractionCard';
import ListSkeleton from '../../components/ListSkeleton';
import ClearFindingsCard from '../../components/medicationForm/ClearFindingsCard';
import FindingNotices from '../../components/medicationForm/FindingNotices';
import ReviewFooter from '../../components/medicationForm/ReviewFooter';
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
  const initialMedication = convertToMedication(form.initialValues);
  const review = useMedicationReview({ medication, initialMedication, savedMedication, baby });
  const filterFindings = (...levels) =>
    review.findings.filter(({ level }) => levels.includes(level));

  useAnnouncement(TITLE);
  usePreventRemove(true, () => {
    if (!form.isSubmitting) onBack();
  });

  return (
    <Screen
      title={TITLE}
      overline={`For ${baby.nickname}`}
      footer={
        <ReviewFooter
          form={form}
          warningKeys={listSeriousWarningKeys(review)}
          isChecking={review.isLoading}
        />
      }
    >
      <ScreenScrollView>
        <FindingNotices findings={filterFindings('serious')} />
        {review.interactions.map((interaction) => (
          <InteractionCard
            key={`${interaction.rxcuiA}-${interaction.rxcuiB}`}
            interaction={interaction}
          />
        ))}
        {review.isLoading ? (
          <ListSkeleton rowCount={1} />
        ) : (
          <FindingNotices findings={filterFindings('caution', 'unchecked')} />
        )}
        {review.hasFailed && (
          <AppButton
            variant="outlined"
            icon="refresh"
            label="Check again"
            onPress={review.retryChecks}
          />
        )}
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
        <FindingNotices findings={filterFindings('note')} />
        <ClearFindingsCard findings={filterFindings('clear')} />
        <AppText variant="secondary">
          These checks are not a diagnosis, and can’t tell you that a dose is right. Follow the
          label and your child’s doctor.
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
};

export default ReviewStep;
