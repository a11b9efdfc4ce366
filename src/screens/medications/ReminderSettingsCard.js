const ReminderSettingsCard = () => null;

export default ReminderSettingsCard;
