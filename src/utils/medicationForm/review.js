import { checkAmount } from './amountCheck';
import { checkDuplicate, checkInteractionCoverage } from './combinationChecks';
import { checkConcurrentEdit } from './concurrentEditCheck';
import {
  checkAgeLimit,
  checkDropsUnit,
  checkDrugAvailability,
  checkFrequency,
  checkStrengthWarning,
} from './drugChecks';

const CHECKS = [
  checkConcurrentEdit,
  checkAmount,
  checkDuplicate,
  checkDrugAvailability,
  checkStrengthWarning,
  checkAgeLimit,
  checkFrequency,
  checkInteractionCoverage,
  checkDropsUnit,
];

/**
 * Returns findings, each `{ level, title, message }`. `level` is `serious`, `caution`, `unchecked`
 * (the check could not run), `note` or `clear`. useMedicationReview builds `context`.
 */
export const listFindings = (context) =>
  CHECKS.map((runCheck) => runCheck(context)).filter(Boolean);

/** Returns a key for each warning that the caregiver must acknowledge before saving. */
export const listSeriousWarningKeys = ({ findings, interactions }) => [
  ...findings.filter(({ level }) => level === 'serious').map(({ title }) => title),
  ...interactions
    .filter(({ severity }) => severity === 'major')
    .map(({ rxcuiA, rxcuiB }) => `${rxcuiA}-${rxcuiB}`),
];
