import { useNavigation } from '@react-navigation/native';

import AppButton from '../../components/AppButton';
import AppText from '../../components/AppText';
import BabyListStatus from '../../components/babies/BabyListStatus';
import ButtonRow from '../../components/ButtonRow';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import FormIntro from '../../components/FormIntro';
import ListRow from '../../components/ListRow';
import RoundAvatar from '../../components/RoundAvatar';
import SectionHeader from '../../components/SectionHeader';
import { useBabiesQuery } from '../../hooks/babies';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import { formatBabySummary } from '../../utils/babySummary';

const BabyProfilesCard = () => {
  const navigation = useNavigation();
  const { data: babies, error, refetch } = useBabiesQuery();
  const currentTime = useCurrentTime();
  const [unitSystem] = useUnitSystem();

  return (
    <Card>
      <SectionHeader title="Baby profiles" />
      {!babies && <BabyListStatus error={error} onRetry={refetch} />}
      {babies?.length === 0 && (
        <FormIntro
          illustration="baby"
          message="Add your baby to get dose reminders and a health log."
        />
      )}
      <DividedRows>
        {babies?.map((baby) => (
          <ListRow
            key={baby.id}
            leading={<RoundAvatar icon="baby-face-outline" tone="accent" />}
            title={baby.nickname}
            subtitle={formatBabySummary(baby, { currentTime, unitSystem })}
            onPress={() => navigation.navigate('BabyForm', { babyId: baby.id })}
          >
            {baby.isShared && (
              <AppText variant="label" color="tertiary">
                Shared
              </AppText>
            )}
          </ListRow>
        ))}
      </DividedRows>
      <ButtonRow>
        <AppButton
          variant="tonal"
          icon="plus"
          label="Add a baby"
          onPress={() => navigation.navigate('BabyForm')}
        />
        <AppButton
          variant="outlined"
          label="Join with a code"
          onPress={() => navigation.navigate('JoinBaby')}
        />
      </ButtonRow>
    </Card>
  );
};

export default BabyProfilesCard;
