export const MIN_INTERACTION_DRUG_COUNT = 2;
export const MAX_INTERACTION_DRUG_COUNT = 10;

export const SEVERITY_BADGES = {
  major: { label: 'Major', icon: 'alert-octagon', tone: 'danger' },
  moderate: { label: 'Moderate', icon: 'alert', tone: 'warning' },
  minor: { label: 'Minor', icon: 'information', tone: 'neutral' },
};
