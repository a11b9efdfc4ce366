export const SPECIALTIES = {
  pediatrician: {
    label: 'Pediatrician',
    subtitle: 'Checkups and sick visits',
    icon: 'baby-face-outline',
  },
  family_medicine: {
    label: 'Family doctor',
    subtitle: 'Care for all ages',
    icon: 'human-male-female-child',
  },
  urgent_care: { label: 'Urgent care', subtitle: 'Walk-in care today', icon: 'medical-bag' },
  pediatric_allergy: {
    label: 'Pediatric allergy',
    subtitle: 'Food and other allergies',
    icon: 'flower-pollen',
  },
  pediatric_cardiology: { label: 'Pediatric cardiology', subtitle: 'Heart', icon: 'heart-pulse' },
  pediatric_dentistry: { label: 'Pediatric dentistry', subtitle: 'Teeth and gums', icon: 'tooth' },
  pediatric_dermatology: {
    label: 'Pediatric dermatology',
    subtitle: 'Skin and rashes',
    icon: 'allergy',
  },
  pediatric_development: {
    label: 'Pediatric development',
    subtitle: 'Milestones and behavior',
    icon: 'shape',
  },
  pediatric_endocrinology: {
    label: 'Pediatric endocrinology',
    subtitle: 'Growth and hormones',
    icon: 'human-male-height',
  },
  pediatric_ent: {
    label: 'Pediatric ear, nose and throat',
    subtitle: 'Hearing and airways',
    icon: 'ear-hearing',
  },
  pediatric_gastroenterology: {
    label: 'Pediatric gastroenterology',
    subtitle: 'Tummy and digestion',
    icon: 'stomach',
  },
  pediatric_hematology: {
    label: 'Pediatric hematology and oncology',
    subtitle: 'Blood and cancer',
    icon: 'blood-bag',
  },
  pediatric_infectious_disease: {
    label: 'Pediatric infectious disease',
    subtitle: 'Serious or repeat infections',
    icon: 'virus',
  },
  pediatric_nephrology: { label: 'Pediatric nephrology', subtitle: 'Kidneys', icon: 'water' },
  pediatric_neurology: {
    label: 'Pediatric neurology',
    subtitle: 'Brain and nerves',
    icon: 'brain',
  },
  pediatric_ophthalmology: {
    label: 'Pediatric eye care',
    subtitle: 'Eyes and vision',
    icon: 'eye',
  },
  pediatric_orthopedics: {
    label: 'Pediatric orthopedics',
    subtitle: 'Bones and joints',
    icon: 'bone',
  },
  pediatric_pulmonology: {
    label: 'Pediatric pulmonology',
    subtitle: 'Lungs and breathing',
    icon: 'lungs',
  },
  pediatric_surgery: { label: 'Pediatric surgery', subtitle: 'Operations', icon: 'bandage' },
  pediatric_urology: {
    label: 'Pediatric urology',
    subtitle: 'Bladder and genitals',
    icon: 'human-baby-changing-table',
  },
};

export const SPECIALTY_LABELS = Object.fromEntries(
  Object.entries(SPECIALTIES).map(([specialty, { label }]) => [specialty, label]),
);
