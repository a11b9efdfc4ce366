import Badge from '../Badge';

const STATUS_BADGES = {
  pending: { label: 'Pending', icon: 'clock-outline', tone: 'neutral' },
  due: { label: 'Due now', icon: 'bell', tone: 'primary' },
  missed: { label: 'Missed', icon: 'clock-alert-outline', tone: 'danger' },
  taken: { label: 'Taken', icon: 'check', tone: 'success' },
  skipped: { label: 'Skipped', icon: 'debug-step-over', tone: 'warning' },
};

const DoseStatusBadge = ({ status }) => <Badge {...STATUS_BADGES[status]} />;

export default DoseStatusBadge;
