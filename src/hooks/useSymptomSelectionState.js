import { useCallback, useReducer } from 'react';

import { AGE_BANDS, MAX_SYMPTOM_COUNT } from '../constants/symptoms';
import { showToast } from '../services/toast';
import { findRedFlag } from '../utils/emergencyAlerts';
import { useActiveBabyAgeBand } from './useActiveBabyAgeBand';

const LIMIT_MESSAGE = `You can pick up to ${MAX_SYMPTOM_COUNT} symptoms. Remove one to add another.`;

const createState = ({ ageBand, babyId } = {}) => {
  const chosenAgeBand = Object.keys(AGE_BANDS).find((each) => each === ageBand) ?? null;
  return { chosenAgeBand, isAgeConfirmed: Boolean(chosenAgeBand ?? babyId), symptoms: [] };
};

const mergeState = (state, changes) => ({ ...state, ...changes });

/** The age band and the symptoms of one check. `initialParams` is `{ ageBand, babyId }`. */
export const useSymptomSelectionState = (initialParams) => {
  const babyAgeBand = useActiveBabyAgeBand();
  const [state, updateState] = useReducer(mergeState, initialParams, createState);

  const ageBand = state.chosenAgeBand ?? babyAgeBand;
  const symptoms = state.symptoms.filter((symptom) => symptom.ageBands.includes(ageBand));

  const isSelected = (symptom) => symptoms.some(({ id }) => id === symptom.id);

  // Past the limit a red flag is not checked, but it is kept so that it raises the banner.
  const addSymptom = (symptom) => {
    const isFull = symptoms.length >= MAX_SYMPTOM_COUNT;
    if (isFull) showToast(LIMIT_MESSAGE);
    if (isFull && !findRedFlag(symptom, ageBand)) return;
    updateState({ symptoms: [...symptoms, symptom] });
  };

  const removeSymptom = (symptom) =>
    updateState({ symptoms: symptoms.filter(({ id }) => id !== symptom.id) });

  const clearSymptoms = () => {
    updateState({ symptoms: [] });
    showToast('Symptoms cleared.', { label: 'Undo', onPress: () => updateState({ symptoms }) });
  };

  return {
    ageBand,
    babyAgeBand,
    isAgeConfirmed: state.isAgeConfirmed && ageBand !== null,
    symptoms,
    checkedSymptoms: symptoms.slice(0, MAX_SYMPTOM_COUNT),
    excessRedFlagSymptoms: symptoms.slice(MAX_SYMPTOM_COUNT),
    isSelected,
    toggleSymptom: (symptom) =>
      isSelected(symptom) ? removeSymptom(symptom) : addSymptom(symptom),
    clearSymptoms,
    confirmAgeBand: (chosenAgeBand) => updateState({ chosenAgeBand, isAgeConfirmed: true }),
    editAgeBand: () => updateState({ isAgeConfirmed: false }),
    startCheck: useCallback((params) => updateState(createState(params)), []),
  };
};
