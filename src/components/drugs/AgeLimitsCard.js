import { StyleSheet } from 'react-native';

import { SPACING } from '../../constants/layout';
import {
  AGE_LIMIT_LEVELS,
  formatAgeLimit,
  getApplicableAgeLimits,
  sortAgeLimits,
} from '../../utils/ageLimits';
import { formatAge } from '../../utils/babyAge';
import Card from '../Card';
import Notice from '../Notice';

/** The limit that applies to `baby`, who may be null, comes first and names the baby. */
const AgeLimitsCard = ({ ageLimits, baby, today }) => {
  if (ageLimits.length === 0) return null;
  const [babyLimit] = baby ? getApplicableAgeLimits(ageLimits, baby.birthDate, today) : [];
  const otherLimits = sortAgeLimits(ageLimits).filter((ageLimit) => ageLimit !== babyLimit);

  const renderNotice = (ageLimit, title) => {
    const { icon, tone } = AGE_LIMIT_LEVELS[ageLimit.level];
    return (
      <Notice
        key={ageLimit.message}
        icon={icon}
        tone={tone}
        title={title}
        message={ageLimit.message}
      />
    );
  };

  return (
    <Card style={styles.card}>
      {babyLimit &&
        renderNotice(
          babyLimit,
          `${formatAgeLimit(babyLimit)}. This applies to ${baby.nickname} (${formatAge(baby.birthDate, today).toLowerCase()}).`,
        )}
      {otherLimits.map((ageLimit) => renderNotice(ageLimit, formatAgeLimit(ageLimit)))}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, padding: SPACING.sm },
});

export default AgeLimitsCard;
