export const DEFAULT_RADIUS_KM = 25;

export const PLACE_KINDS = {
  doctor: { label: 'Doctor', pluralLabel: 'Doctors', icon: 'doctor' },
  hospital: { label: 'Hospital', pluralLabel: 'Hospitals', icon: 'hospital-building' },
  pharmacy: { label: 'Pharmacy', pluralLabel: 'Pharmacies', icon: 'store' },
};
