export const ARTICLE_TAG_LABELS = {
  illness: 'Sick days',
  sleep: 'Sleep',
  feeding: 'Feeding',
  safety: 'Safety',
  research: 'Research',
  medicine: 'Medicine',
  daily_care: 'Daily care',
  development: 'Growing up',
  caregiver: 'For you',
};
