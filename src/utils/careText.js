import { CARE_LEVELS, getCareAppearance, URGENCY_HEADLINES } from '../constants/careLevels';
import { AGE_BANDS } from '../constants/symptoms';
import { formatList, joinNames } from './text';

export const NOT_A_DIAGNOSIS =
  'This information is not a diagnosis. If you are worried, call your child’s doctor.';

/** In an emergency, a call to the doctor is not enough. */
export const getDisclaimer = (alerts) =>
  alerts.length > 0
    ? 'Whatever the cause, get help now. This information is not a diagnosis.'
    : NOT_A_DIAGNOSIS;

export const getCareHeadline = ({ careLevel, urgency }) =>
  URGENCY_HEADLINES[urgency] ?? CARE_LEVELS[careLevel].headline;

const formatNames = (symptoms) =>
  joinNames(symptoms.map(({ name }) => name.charAt(0).toLowerCase() + name.slice(1)));

const formatMatchCount = (match, symptoms) =>
  `${match.matchedSymptomIds.length} of ${symptoms.length}`;

/** Says which of the selected `symptoms` a condition explains, or which it does not if fewer. */
export const describeMatch = (match, symptoms) => {
  const matched = symptoms.filter(({ id }) => match.matchedSymptomIds.includes(id));
  const unmatched = symptoms.filter((symptom) => !matched.includes(symptom));
  const count = `Matches ${formatMatchCount(match, symptoms)}`;
  return unmatched.length > 0 && unmatched.length < matched.length
    ? `${count}. Doesn’t explain: ${formatNames(unmatched)}`
    : `${count}: ${formatNames(matched)}`;
};

/** Returns a result as plain text, for a message to a partner or a doctor. */
export const formatCheckSummary = ({ check, alerts, ageBand, symptoms }) => {
  const formatMatches = (heading, matches) =>
    matches.length > 0 &&
    [
      heading,
      ...matches.map((match) => `• ${match.title} (matches ${formatMatchCount(match, symptoms)})`),
    ].join('\n');
  const advice =
    alerts.length > 0
      ? alerts.map(({ title, instruction }) => `${title}. ${instruction}`)
      : [`${getCareHeadline(check)}. ${check.reason}`, check.emergencySigns, check.feverNote];

  return [
    `Tendling symptom check, age ${AGE_BANDS[ageBand].label}\nSymptoms: ${formatNames(symptoms)}`,
    ...advice,
    formatMatches('Possible causes:', check.results),
    formatMatches('Less likely, but serious:', check.omittedSeriousConditions),
    getDisclaimer(alerts),
  ]
    .filter(Boolean)
    .join('\n\n');
};

/** Merges the age bands that share their advice, into `{ icon, tone, headline, ages }`. */
export const groupCareByAge = (careByAgeBand) =>
  [...new Set(careByAgeBand.map(getCareHeadline))].map((headline) => {
    const rows = careByAgeBand.filter((care) => getCareHeadline(care) === headline);
    const labels = rows.map(({ ageBand }) => AGE_BANDS[ageBand].label);
    const isEveryAge = rows.length === Object.keys(AGE_BANDS).length;
    const ages = isEveryAge ? 'From birth to 3 years' : `At ${formatList(labels)}`;
    const { icon, tone } = getCareAppearance(rows[0]);
    return { icon, tone, headline, ages };
  });
