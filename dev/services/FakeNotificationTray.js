import { useEffect, useSyncExternalStore } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import AppButton from '../../src/components/AppButton';
import ButtonRow from '../../src/components/ButtonRow';
import Card from '../../src/components/Card';
import ListRow from '../../src/components/ListRow';
import { SPACING } from '../../src/constants/layout';
import { REMINDER_ACTIONS } from '../../src/constants/reminders';

const DELIVERY_INTERVAL_MS = 1000;

/** Fires the fake's triggers, and shows its newest notification as a banner. */
const FakeNotificationTray = ({ notifications }) => {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const displayed = useSyncExternalStore(notifications.subscribe, notifications.listDisplayed);

  useEffect(() => {
    const timer = setInterval(notifications.deliverDueTriggers, DELIVERY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [notifications]);

  if (displayed.length === 0) return null;
  const { id, title, body, hasActions } = displayed.at(-1);
  return (
    <Card
      role="region"
      aria-label="Notification"
      style={[styles.banner, { top: insets.top, boxShadow: `0 6px 24px ${colors.backdrop}` }]}
    >
      <ListRow
        icon="bell-ring"
        tone="accent"
        title={title}
        subtitle={body}
        onPress={() => notifications.press(id)}
      />
      <ButtonRow>
        {hasActions &&
          REMINDER_ACTIONS.map((action) => (
            <AppButton
              key={action.id}
              variant="tonal"
              label={action.title}
              onPress={() => notifications.press(id, action.id)}
            />
          ))}
        <AppButton variant="text" label="Clear" onPress={() => notifications.dismiss(id)} />
      </ButtonRow>
    </Card>
  );
};

const styles = StyleSheet.create({
  banner: { left: 0, margin: SPACING.sm, position: 'absolute', right: 0 },
});

export default FakeNotificationTray;
