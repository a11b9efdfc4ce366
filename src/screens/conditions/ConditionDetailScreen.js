import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import ConditionFactsCard from '../../components/conditions/ConditionFactsCard';
import ConditionOverviewCard from '../../components/conditions/ConditionOverviewCard';
import RelatedDrugsCard from '../../components/conditions/RelatedDrugsCard';
import RelatedSymptomsCard from '../../components/conditions/RelatedSymptomsCard';
import MarkdownText from '../../components/MarkdownText';
import PageSkeleton from '../../components/PageSkeleton';
import QueryView from '../../components/QueryView';
import SaveButton from '../../components/saved/SaveButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import SourcesCard from '../../components/SourcesCard';
import { useConditionQuery } from '../../hooks/conditions';
import { openTab } from '../../navigation/openTab';
import { NOT_A_DIAGNOSIS } from '../../utils/careText';
import RelatedArticlesCard from '../articles/RelatedArticlesCard';
import EmergencySignsNotice from '../emergency/EmergencySignsNotice';
import EmergencyHelpButton from '../symptoms/EmergencyHelpButton';

const TEXT_SECTIONS = [
  { title: 'When to call the doctor', field: 'whenToCall', icon: 'phone', tone: 'accent' },
  { title: 'Treatment and care', field: 'treatments', icon: 'hand-heart', tone: 'success' },
  { title: 'Causes', field: 'causes', icon: 'magnify', tone: 'tertiary' },
];

const ConditionDetailScreen = ({ navigation, route }) => {
  const { conditionId } = route.params;
  const query = useConditionQuery(conditionId);
  const { title, specialty, careLevel } = query.data ?? {};
  const isEmergency = careLevel === 'emergency';

  return (
    <Screen
      title={title ?? 'Condition'}
      actions={title && <SaveButton type="condition" refId={conditionId} title={title} />}
      footer={
        specialty && (
          <ButtonRow>
            {isEmergency && (
              <AppButton
                icon="hospital-building"
                label="Nearest ER"
                onPress={() => navigation.navigate('NearestEr')}
              />
            )}
            <AppButton
              variant={isEmergency ? 'tonal' : 'filled'}
              icon={isEmergency ? undefined : 'map-marker'}
              label="Find a doctor"
              onPress={() => openTab(navigation, 'Doctors', { specialty })}
            />
          </ButtonRow>
        )
      }
    >
      <QueryView query={query} skeleton={<PageSkeleton />} errorFooter={<EmergencyHelpButton />}>
        {(condition) => (
          <ScreenScrollView key={conditionId} onRefresh={query.refetch}>
            <ConditionOverviewCard condition={condition} />
            <EmergencySignsNotice signs={condition.emergencySigns} />
            {TEXT_SECTIONS.map(({ field, ...headerProps }) => (
              <Card key={field}>
                <SectionHeader {...headerProps} />
                <MarkdownText>{condition[field]}</MarkdownText>
              </Card>
            ))}
            <RelatedSymptomsCard
              characteristicSymptoms={condition.characteristicSymptoms}
              generalSymptoms={condition.generalSymptoms}
            />
            <RelatedDrugsCard
              drugs={condition.relatedDrugs}
              onOpen={(rxcui) => navigation.navigate('Drug', { rxcui })}
            />
            <RelatedArticlesCard conditionId={conditionId} />
            <ConditionFactsCard condition={condition} />
            <SourcesCard sources={condition.sources} />
            <AppText variant="secondary">{NOT_A_DIAGNOSIS}</AppText>
          </ScreenScrollView>
        )}
      </QueryView>
    </Screen>
  );
};

export default ConditionDetailScreen;
