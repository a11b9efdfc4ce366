// A press can launch the app, and then arrives before the navigator has mounted.
let listener = null;
let undeliveredNotification = null;

export const reportNotificationPress = (notification) => {
  undeliveredNotification = listener ? null : notification;
  listener?.(notification);
};

export const subscribeToNotificationPresses = (nextListener) => {
  listener = nextListener;
  if (undeliveredNotification) reportNotificationPress(undeliveredNotification);
  return () => {
    listener = null;
  };
};
