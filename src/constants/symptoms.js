export const MAX_SYMPTOM_COUNT = 8;

export const AGE_BANDS = {
  '0-3m': {
    label: '0–3 months',
    shortLabel: '0–3 mo',
    stage: 'Newborn',
    icon: 'cradle',
    tone: 'accent',
  },
  '3-12m': {
    label: '3–12 months',
    shortLabel: '3–12 mo',
    stage: 'Baby',
    icon: 'baby',
    tone: 'tertiary',
  },
  '1-3y': {
    label: '1–3 years',
    shortLabel: '1–3 yr',
    stage: 'Toddler',
    icon: 'teddy-bear',
    tone: 'success',
  },
};

export const BODY_AREAS = [
  { id: 'general', label: 'Fever and whole body', icon: 'thermometer', tone: 'accent' },
  { id: 'breathing', label: 'Breathing', icon: 'lungs', tone: 'primary' },
  { id: 'tummy', label: 'Tummy and poop', icon: 'stomach', tone: 'success' },
  { id: 'behavior', label: 'Crying, sleep and behavior', icon: 'sleep', tone: 'tertiary' },
  { id: 'skin', label: 'Skin', icon: 'hand-back-right', tone: 'accent' },
  { id: 'feeding', label: 'Feeding', icon: 'baby-bottle', tone: 'primary' },
  { id: 'ears_nose', label: 'Ears and nose', icon: 'ear-hearing', tone: 'success' },
  { id: 'eyes', label: 'Eyes', icon: 'eye', tone: 'tertiary' },
  { id: 'mouth_throat', label: 'Mouth and throat', icon: 'tooth', tone: 'accent' },
  { id: 'urine_genitals', label: 'Pee and genitals', icon: 'water', tone: 'primary' },
  { id: 'head_movement', label: 'Head and movement', icon: 'walk', tone: 'success' },
  { id: 'injuries', label: 'Injuries and swallowed things', icon: 'bandage', tone: 'tertiary' },
];
