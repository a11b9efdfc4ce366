export const CARE_LEVELS = {
  self_care: { label: 'Self-care', icon: 'home-heart', tone: 'success' },
  see_doctor: { label: 'See doctor soon', icon: 'calendar-clock', tone: 'warning' },
  emergency: { label: 'Emergency', icon: 'alert', tone: 'danger' },
};

export const URGENCY_LABELS = {
  now: 'now',
  within_24_hours: 'within 24 hours',
  within_days: 'within a few days',
};
