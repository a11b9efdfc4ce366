import { format } from 'date-fns/format';

import FeatureGrid from '../../components/home/FeatureGrid';
import RoundButton from '../../components/RoundButton';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { HOME_FEATURES } from '../../constants/homeFeatures';
import { useActiveBaby } from '../../hooks/useActiveBaby';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { queryClient } from '../../services/queryClient';
import { getGreeting } from '../../utils/greeting';
import ExpiredSessionNotice from '../account/ExpiredSessionNotice';
import EmergencyHelpButton from '../symptoms/EmergencyHelpButton';
import ActiveBabyCard from './ActiveBabyCard';
import BabyNextDoses from './BabyNextDoses';
import DiscardedRecordNotices from './DiscardedRecordNotices';
import NoBabyCard from './NoBabyCard';

const HomeTabScreen = ({ navigation }) => {
  const { activeBaby } = useActiveBaby();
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
        <ExpiredSessionNotice />
        <DiscardedRecordNotices />
        {activeBaby ? <ActiveBabyCard baby={activeBaby} /> : <NoBabyCard />}
        <EmergencyHelpButton />
        {activeBaby && <BabyNextDoses key={activeBaby.id} baby={activeBaby} />}
        <FeatureGrid
          features={HOME_FEATURES}
          onSelect={(feature) => navigation.navigate(feature.routeName)}
        />
      </ScreenScrollView>
    </Screen>
  );
};

export default HomeTabScreen;
