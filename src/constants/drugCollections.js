export const DRUG_COLLECTIONS = [
  {
    value: 'common',
    label: 'Common',
    description: 'Medicines that many families use.',
  },
  {
    value: 'unsafe',
    label: 'Age warnings',
    description: 'These can harm a baby or toddler. Check the age, and keep them locked away.',
  },
  {
    value: 'all',
    label: 'A to Z',
    description: 'Listed by active ingredient. Search to find a brand name.',
  },
];
