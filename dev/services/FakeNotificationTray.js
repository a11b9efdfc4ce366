const FakeNotificationTray = () => null;

export default FakeNotificationTray;
