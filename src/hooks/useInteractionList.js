import { Keyboard } from 'react-native';

import { MAX_INTERACTION_DRUG_COUNT } from '../constants/interactions';
import { queryClient } from '../services/queryClient';
import { showErrorToast, showToast } from '../services/toast';
import { getEnteredName } from '../utils/drugNames';
import { getDrugQueryOptions } from './drugs';
import { getStoredValue, setStoredValue, useStoredValue } from './useStoredValue';

// Kept in memory for the whole session, so that several drug pages can add to one check.
const INTERACTION_LIST = {
  name: 'interactionList',
  defaultValue: [],
  persistence: { gcTime: Infinity },
};

const getDuplicateMessage = (entry, listedEntry) =>
  entry.label === listedEntry.label
    ? `${entry.label} is already on your list. Don’t give two products with the same medicine together.`
    : `${entry.label} and ${listedEntry.label} are the same medicine. Don’t give them together.`;

const showRejection = (message) => {
  // The keyboard would cover the toast.
  Keyboard.dismiss();
  showToast(message);
};

/** Adds a search row or a drug page's drug, or explains in a toast why it cannot be added. */
const addDrug = (drug) => {
  const entries = getStoredValue(INTERACTION_LIST);
  const entry = {
    rxcui: drug.rxcui,
    label: getEnteredName(drug),
    ageLimits: drug.ageLimits,
    hasInteractionData: drug.hasInteractionData,
  };
  const listedEntry = entries.find(({ rxcui }) => rxcui === entry.rxcui);
  if (listedEntry) {
    showRejection(getDuplicateMessage(entry, listedEntry));
  } else if (entries.length >= MAX_INTERACTION_DRUG_COUNT) {
    showRejection(
      `You can check ${MAX_INTERACTION_DRUG_COUNT} medicines at a time. Remove one first.`,
    );
  } else {
    setStoredValue(INTERACTION_LIST, [...entries, entry]);
  }
};

const addDrugByRxcui = async (rxcui) => {
  try {
    addDrug(await queryClient.ensureQueryData(getDrugQueryOptions(rxcui)));
  } catch (error) {
    showErrorToast(error);
  }
};

export const useInteractionList = () => {
  const [entries, setEntries] = useStoredValue(INTERACTION_LIST);

  const removeDrug = (rxcui) => setEntries(entries.filter((entry) => entry.rxcui !== rxcui));

  const clearList = () => {
    setEntries([]);
    showToast('List cleared.', { label: 'Undo', onPress: () => setEntries(entries) });
  };

  return { entries, addDrug, addDrugByRxcui, removeDrug, clearList };
};
