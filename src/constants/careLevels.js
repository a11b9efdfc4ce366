export const CARE_LEVELS = {
  self_care: {
    label: 'Self-care',
    headline: 'Care at home for now',
    icon: 'home-heart',
    tone: 'success',
  },
  see_doctor: { label: 'See doctor soon', icon: 'calendar-clock', tone: 'warning' },
  emergency: {
    label: 'Emergency',
    headline: 'Get emergency care now',
    icon: 'alert',
    tone: 'danger',
  },
};

/** The headlines of `see_doctor`, which always has an urgency. */
export const URGENCY_HEADLINES = {
  now: 'Call the doctor now',
  within_24_hours: 'See a doctor within 24 hours',
  within_days: 'See a doctor within a few days',
};

const CALL_DOCTOR_NOW = { label: 'Call doctor now', icon: 'phone-alert', tone: 'warning' };

/** Returns `{ label, icon, tone }`. `urgency` is optional. */
export const getCareAppearance = ({ careLevel, urgency }) =>
  urgency === 'now' ? CALL_DOCTOR_NOW : CARE_LEVELS[careLevel];
