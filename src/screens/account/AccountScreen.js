import AppButton from '../../components/AppButton';
import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import SegmentedChoice from '../../components/SegmentedChoice';
import StatePanel from '../../components/StatePanel';
import { useSession } from '../../context/SessionContext';
import { useUnitSystem } from '../../hooks/useUnitSystem';
import ReminderSettingsCard from '../medications/ReminderSettingsCard';
import AccountActionsCard from './AccountActionsCard';
import BabyProfilesCard from './BabyProfilesCard';
import ExpiredSessionNotice from './ExpiredSessionNotice';
import UserCard from './UserCard';

const UNIT_OPTIONS = [
  { value: 'us', label: 'US' },
  { value: 'metric', label: 'Metric' },
];

const UNIT_NAMES = { us: 'lb, °F, miles', metric: 'kg, °C, km' };

const GUEST_LINKS = [
  { routeName: 'Privacy', title: 'Privacy', icon: 'shield-check', tone: 'primary' },
  { routeName: 'Credits', title: 'About Tendling', icon: 'information', tone: 'primary' },
];

const USER_LINKS = [
  { routeName: 'Saved', title: 'Saved', icon: 'bookmark', tone: 'success' },
  { routeName: 'Orders', title: 'Orders', icon: 'receipt-text', tone: 'tertiary' },
  ...GUEST_LINKS,
];

const AccountScreen = ({ navigation }) => {
  const { user, requireSignIn } = useSession();
  const [unitSystem, setUnitSystem] = useUnitSystem();

  return (
    <Screen title="Account">
      {/* The key resets the scroll position after signing in or out. */}
      <ScreenScrollView key={user?.id}>
        {user ? (
          <>
            <ExpiredSessionNotice />
            <UserCard user={user} />
            <BabyProfilesCard />
            <ReminderSettingsCard />
          </>
        ) : (
          <StatePanel
            illustration="baby"
            title="Keep it all in one place"
            message="A free account adds dose reminders, a shared health log and saved pages."
            action={{ label: 'Sign in or create an account', onPress: requireSignIn }}
          >
            <AppButton
              variant="text"
              label="Join with a code"
              onPress={() => navigation.navigate('JoinBaby')}
            />
          </StatePanel>
        )}
        <Card>
          <SectionHeader title="Units" detail={UNIT_NAMES[unitSystem]} />
          <SegmentedChoice
            label="Units"
            options={UNIT_OPTIONS}
            value={unitSystem}
            onChange={setUnitSystem}
          />
        </Card>
        <Card>
          <DividedRows>
            {(user ? USER_LINKS : GUEST_LINKS).map(({ routeName, ...rowProps }) => (
              <ListRow
                key={routeName}
                {...rowProps}
                onPress={() => navigation.navigate(routeName)}
              />
            ))}
          </DividedRows>
        </Card>
        {user && <AccountActionsCard />}
      </ScreenScrollView>
    </Screen>
  );
};

export default AccountScreen;
