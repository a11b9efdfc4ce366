export const DRUG_FORMS = {
  liquid: { label: 'Liquid', icon: 'bottle-tonic-plus', tone: 'accent' },
  drops: { label: 'Drops', icon: 'eyedropper', tone: 'warning' },
  tablet: { label: 'Tablet', icon: 'medication', tone: 'primary' },
  chewable: { label: 'Chewable', icon: 'medication', tone: 'tertiary' },
  capsule: { label: 'Capsule', icon: 'pill', tone: 'primary' },
  powder: { label: 'Powder', icon: 'shaker-outline', tone: 'tertiary' },
  suppository: { label: 'Suppository', icon: 'pill', tone: 'tertiary' },
  enema: { label: 'Enema', icon: 'bottle-tonic', tone: 'primary' },
  cream: { label: 'Cream', icon: 'lotion', tone: 'success' },
  ointment: { label: 'Ointment', icon: 'lotion-plus', tone: 'success' },
  gel: { label: 'Gel', icon: 'water', tone: 'success' },
  shampoo: { label: 'Shampoo', icon: 'shower-head', tone: 'primary' },
  patch: { label: 'Patch', icon: 'bandage', tone: 'tertiary' },
  eye_drops: { label: 'Eye drops', icon: 'eye', tone: 'primary' },
  ear_drops: { label: 'Ear drops', icon: 'ear-hearing', tone: 'tertiary' },
  nasal: { label: 'Nose spray or drops', icon: 'spray', tone: 'primary' },
  inhaled: { label: 'Inhaled', icon: 'lungs', tone: 'primary' },
  injection: { label: 'Injection', icon: 'needle', tone: 'tertiary' },
};

const UNKNOWN_FORM = { label: 'Medicine', icon: 'pill', tone: 'primary' };

/** Returns `{ label, icon, tone }`, also for a missing form. */
export const getDrugForm = (form) => DRUG_FORMS[form] ?? UNKNOWN_FORM;
