import { BUTTONS_BY_FIRST_ACTION } from '../constants/firstActions';
import { getCareHeadline } from './careText';

const FIRST_ACTIONS = Object.keys(BUTTONS_BY_FIRST_ACTION);

export const findRedFlag = (symptom, ageBand) =>
  symptom.redFlags.find((redFlag) => redFlag.ageBand === ageBand);

const listCheckAlerts = (check) => {
  if (check?.careLevel !== 'emergency') return [];
  const { redFlags, reason, firstAction } = check;
  return [...redFlags, { title: getCareHeadline(check), instruction: reason, firstAction }];
};

const isSameAlert = (first, second) =>
  first.title === second.title || first.instruction === second.instruction;

/**
 * Returns `{ title, instruction, firstAction }` for the red flags among `symptoms` and for the
 * server's `check`, which is optional. The most urgent first action comes first.
 */
export const listEmergencyAlerts = ({ symptoms, ageBand, check }) =>
  [...listCheckAlerts(check), ...symptoms.map((symptom) => findRedFlag(symptom, ageBand))]
    .filter(Boolean)
    .filter(
      (alert, index, alerts) => index === alerts.findIndex((other) => isSameAlert(other, alert)),
    )
    .sort(
      (first, second) =>
        FIRST_ACTIONS.indexOf(first.firstAction) - FIRST_ACTIONS.indexOf(second.firstAction),
    );
