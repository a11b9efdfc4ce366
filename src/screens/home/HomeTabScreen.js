import { format } from 'date-fns/format';

import FeatureGrid from '../../components/home/FeatureGrid';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { HOME_FEATURES } from '../../constants/homeFeatures';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { queryClient } from '../../services/queryClient';
import { getGreeting } from '../../utils/greeting';
import EmergencyHelpButton from '../symptoms/EmergencyHelpButton';
import ActiveBabySection from './ActiveBabySection';
import NextDosesSection from './NextDosesSection';

const HomeTabScreen = ({ navigation }) => {
  const currentTime = useCurrentTime();
  return (
    <Screen
      isTabRoot
      overline={format(currentTime, 'EEEE, MMMM d')}
      title={getGreeting(currentTime)}
      actions={
        <RoundButton
          icon="account"
          label="Account"
          onPress={() => navigation.navigate('Account')}
        />
      }
    >
      <ScreenScrollView onRefresh={() => queryClient.refetchQueries({ type: 'active' })}>
        <ActiveBabySection />
        <EmergencyHelpButton />
        <NextDosesSection />
        <FeatureGrid
          features={HOME_FEATURES}
          onSelect={(feature) => navigation.navigate(feature.routeName)}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default HomeTabScreen;
