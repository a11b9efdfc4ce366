import { StyleSheet, View } from 'react-native';

import AppText from '../../components/AppText';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import Screen from '../../components/Screen';
import ScreenScrollView from '../../components/ScreenScrollView';
import { SPACING } from '../../constants/layout';
import { PRIVACY_TOPICS } from '../../constants/privacyTopics';

const PrivacyScreen = () => (
  <Screen title="Privacy">
    <ScreenScrollView>
      {PRIVACY_TOPICS.map(({ icon, tone, title, paragraphs }) => (
        <Card key={title}>
          <View style={styles.header}>
            <IconTile icon={icon} tone={tone} />
            <AppText role="heading" variant="cardTitle" style={styles.title}>
              {title}
            </AppText>
          </View>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Card>
      ))}
    </ScreenScrollView>
  </Screen>
);

const styles = StyleSheet.create({
  header: { alignItems: 'center', flexDirection: 'row', gap: SPACING.md },
  title: { flex: 1 },
});

export default PrivacyScreen;
