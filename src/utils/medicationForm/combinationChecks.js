// Compares a medication with the baby's other medications.
import { MAX_INTERACTION_DRUG_COUNT } from '../../constants/interactions';
import { getMedicationState } from '../doses/course';
import { formatList } from '../text';

const formatNames = (medications) =>
  formatList([...new Set(medications.map(({ displayName }) => displayName))]);

const endsBefore = (first, second) => first.endDate !== null && first.endDate < second.startDate;

const isSameDrug = (first, second) =>
  (first.rxcui !== null && first.rxcui === second.rxcui) ||
  first.displayName.toLowerCase() === second.displayName.toLowerCase();

/** Returns the `medications` whose dates overlap. A paused one counts, because it can resume. */
export const listConcurrentMedications = ({ medication, medications, today }) =>
  medications.filter(
    (other) =>
      other.id !== medication.id &&
      getMedicationState(other, today) !== 'ended' &&
      !endsBefore(other, medication) &&
      !endsBefore(medication, other),
  );

/** Returns the distinct rxcuis to compare with that of `medication`, if it has one. */
export const listOtherRxcuis = (medication, otherMedications) => {
  if (!medication.rxcui) return [];
  const rxcuis = new Set(otherMedications.map(({ rxcui }) => rxcui));
  return [...rxcuis].filter((rxcui) => rxcui && rxcui !== medication.rxcui);
};

/** Splits `otherRxcuis` into lists that fit one request, each of which includes `rxcui`. */
export const buildInteractionBatches = (rxcui, otherRxcuis) => {
  const batchSize = MAX_INTERACTION_DRUG_COUNT - 1;
  return Array.from({ length: Math.ceil(otherRxcuis.length / batchSize) }, (_, index) =>
    [rxcui, ...otherRxcuis.slice(index * batchSize, (index + 1) * batchSize)].sort(),
  );
};

export const checkDuplicate = ({ medication, otherMedications, baby }) => {
  const duplicates = otherMedications.filter((other) => isSameDrug(medication, other));
  if (duplicates.length === 0) return null;
  return {
    level: 'serious',
    title: `${baby.nickname} already has this medicine`,
    message: `It’s on the list as ${formatNames(duplicates)}. Giving both can be a double dose. Ask the doctor or pharmacist first.`,
  };
};

/** Reports what the interaction check left out. It is `clear` only if it left out nothing. */
export const checkInteractionCoverage = (context) => {
  const { medication, drug, otherMedications, otherDrugs, interactions, baby } = context;
  // checkDrugAvailability reports this case.
  if (!medication.rxcui) return null;
  if (!context.isInteractionDataLoaded) {
    return {
      level: 'unchecked',
      title: 'Interactions not checked',
      message: `We couldn’t compare it with ${baby.nickname}’s other medicines.`,
    };
  }
  if (otherMedications.length === 0) {
    return { level: 'clear', title: 'No other medicines on the list for these dates' };
  }

  const isCovered = ({ rxcui }) =>
    [drug, ...otherDrugs].some((entry) => entry.rxcui === rxcui && entry.hasInteractionData);
  const uncoveredMedications = [medication, ...otherMedications].filter((row) => !isCovered(row));
  if (uncoveredMedications.length > 0) {
    return {
      level: 'unchecked',
      title: 'Some interactions not checked',
      message: `Our data doesn’t cover ${formatNames(uncoveredMedications)}. Ask a pharmacist before giving these medicines together.`,
    };
  }
  if (interactions.length > 0 || checkDuplicate(context)) return null;
  return {
    level: 'clear',
    title: 'No known interactions in our data',
    message: `Compared with ${formatNames(otherMedications)}.`,
  };
};
