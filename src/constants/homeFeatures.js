// Each row of three has one tone and one subject: illness, medicines, reading and shopping.
export const HOME_FEATURES = [
  { label: 'Symptoms', icon: 'stethoscope', tone: 'accent', routeName: 'Symptoms' },
  { label: 'Health log', icon: 'thermometer', tone: 'accent', routeName: 'HealthLog' },
  { label: 'Doctors', icon: 'map-marker', tone: 'accent', routeName: 'Doctors' },
  { label: 'Medications', icon: 'alarm', tone: 'primary', routeName: 'Medications' },
  { label: 'Drug guide', icon: 'pill', tone: 'primary', routeName: 'Drugs' },
  { label: 'Interactions', icon: 'swap-horizontal', tone: 'primary', routeName: 'Interactions' },
  { label: 'Conditions', icon: 'book-open-variant', tone: 'success', routeName: 'Conditions' },
  { label: 'Articles', icon: 'newspaper-variant', tone: 'success', routeName: 'Articles' },
  { label: 'Saved', icon: 'bookmark', tone: 'success', routeName: 'Saved' },
  { label: 'Discounts', icon: 'tag', tone: 'tertiary', routeName: 'Discounts' },
  { label: 'Store', icon: 'shopping', tone: 'tertiary', routeName: 'Store' },
  { label: 'Orders', icon: 'receipt-text', tone: 'tertiary', routeName: 'Orders' },
];
