import {
  AGE_LIMIT_LEVELS,
  describeApplicableLimit,
  formatAgeLimit,
  getApplicableAgeLimits,
  sortAgeLimits,
} from '../../utils/ageLimits';
import Notice from '../Notice';

/** The strictest limit that applies to `baby`, who may be null, comes first and names the baby. */
const AgeLimitNotices = ({ ageLimits, baby, today }) => {
  const [babyLimit] = baby ? getApplicableAgeLimits(ageLimits, baby.birthDate, today) : [];
  const otherLimits = sortAgeLimits(ageLimits).filter((ageLimit) => ageLimit !== babyLimit);

  return [babyLimit, ...otherLimits].filter(Boolean).map((ageLimit) => {
    const { icon, tone } = AGE_LIMIT_LEVELS[ageLimit.level];
    return (
      <Notice
        key={ageLimit.message}
        icon={icon}
        tone={tone}
        title={formatAgeLimit(ageLimit)}
        message={
          ageLimit === babyLimit ? describeApplicableLimit(ageLimit, baby) : ageLimit.message
        }
      />
    );
  });
};

export default AgeLimitNotices;
