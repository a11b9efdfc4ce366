import Constants from 'expo-constants';

import Card from '../../components/Card';
import DividedRows from '../../components/DividedRows';
import ExternalLinkRow from '../../components/ExternalLinkRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import StatePanel from '../../components/StatePanel';
import { CREDITS } from '../../constants/credits';

const CreditsScreen = () => (
  <Screen title="About">
    <ScreenScrollView>
      <StatePanel
        illustration="baby"
        title="Tendling"
        message={`Version ${Constants.expoConfig?.version}`}
      >
        <Notice message="Tendling gives general information for children aged 0 to 3 in the US. It isn’t a diagnosis and doesn’t replace your baby’s doctor. In an emergency, call 911." />
      </StatePanel>
      <Card>
        <SectionHeader title="Data and credits" />
        <DividedRows>
          {CREDITS.map(({ title, description, url }) => (
            <ExternalLinkRow key={title} title={title} subtitle={description} url={url} />
          ))}
        </DividedRows>
      </Card>
    </ScreenScrollView>
  </Screen>
);

export default CreditsScreen;
