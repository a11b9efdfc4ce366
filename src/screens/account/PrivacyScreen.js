import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import SectionHeader from '../../components/SectionHeader';
import { PRIVACY_TOPICS } from '../../constants/privacyTopics';

const PrivacyScreen = () => (
  <Screen title="Privacy">
    <ScreenScrollView>
      {PRIVACY_TOPICS.map(({ icon, tone, title, paragraphs }) => (
        <Card key={title}>
          <SectionHeader icon={icon} tone={tone} title={title} />
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </ScreenScrollView>
  </Screen>
);

export default PrivacyScreen;
