import { CARE_LEVELS } from '../../constants/careLevels';
import Badge from '../Badge';

/** `urgency` is optional. */
const CareLevelBadge = ({ careLevel, urgency }) => {
  const { label, icon, tone } = CARE_LEVELS[careLevel];
  return <Badge label={urgency === 'now' ? 'Call doctor now' : label} icon={icon} tone={tone} />;
};

export default CareLevelBadge;
