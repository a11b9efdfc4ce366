import { StyleSheet, View } from 'react-native';

import { SPACING } from '../constants/layout';
import AppButton from './AppButton';
import AppText from './AppText';
import Card from './Card';
import Illustration from './Illustration';

/** An empty, error or permission state. `action` takes the props of AppButton. */
const StatePanel = ({ illustration, title, message, action, children }) => (
  <Card style={styles.card}>
    <View style={styles.summary}>
      <Illustration name={illustration} />
      <AppText role="heading" variant="heading" align="center">
        {title}
      </AppText>
      {message ? (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      ) : null}
    </View>
    {action && <AppButton {...action} />}
    {children}
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: SPACING.xl },
  summary: { alignItems: 'center', gap: SPACING.sm, paddingBottom: SPACING.sm },
});

export default StatePanel;
