export const HOME_FEATURES = [
  { label: 'Symptoms', icon: 'stethoscope', tone: 'accent', routeName: 'Symptoms' },
  { label: 'Doctors', icon: 'map-marker', tone: 'accent', routeName: 'Doctors' },
  { label: 'Conditions', icon: 'book-open-variant', tone: 'accent', routeName: 'Conditions' },
  { label: 'Medications', icon: 'alarm', tone: 'primary', routeName: 'Medications' },
  { label: 'Drug guide', icon: 'pill', tone: 'primary', routeName: 'Drugs' },
  { label: 'Interactions', icon: 'swap-horizontal', tone: 'primary', routeName: 'Interactions' },
  { label: 'Discounts', icon: 'tag', tone: 'success', routeName: 'Discounts' },
  { label: 'Articles', icon: 'newspaper-variant', tone: 'success', routeName: 'Articles' },
  { label: 'Saved', icon: 'bookmark', tone: 'success', routeName: 'Saved' },
  { label: 'Health log', icon: 'thermometer', tone: 'tertiary', routeName: 'HealthLog' },
  { label: 'Store', icon: 'shopping', tone: 'tertiary', routeName: 'Store' },
  { label: 'Orders', icon: 'receipt-text', tone: 'tertiary', routeName: 'Orders' },
];
