import { useCallback, useState } from 'react';

import { AGE_BANDS, MAX_SYMPTOM_COUNT } from '../constants/symptoms';
import { showToast } from '../services/toast';
import { findRedFlag } from '../utils/emergencyAlerts';
import { useActiveBabyAgeBand } from './useActiveBabyAgeBand';
import { useStableCallback } from './useStableCallback';

const LIMIT_MESSAGE = `You can pick up to ${MAX_SYMPTOM_COUNT} symptoms. Remove one to add another.`;

const createState = ({ ageBand, babyId } = {}) => {
  const chosenAgeBand = Object.keys(AGE_BANDS).find((candidate) => candidate === ageBand) ?? null;
  return { chosenAgeBand, isAgeConfirmed: Boolean(chosenAgeBand ?? babyId), symptoms: [] };
};

/** Returns the symptoms that do not fit in one check. Red flags have priority over the others. */
const listExcessSymptoms = (symptoms, ageBand) => {
  const redFlagSymptoms = symptoms.filter((symptom) => findRedFlag(symptom, ageBand));
  const otherSymptoms = symptoms.filter((symptom) => !redFlagSymptoms.includes(symptom));
  return [...redFlagSymptoms, ...otherSymptoms].slice(MAX_SYMPTOM_COUNT);
};

/** The age band and the symptoms of one check. `initialParams` is `{ ageBand, babyId }`. */
export const useSymptomSelectionState = (initialParams) => {
  const babyAgeBand = useActiveBabyAgeBand();
  const [state, setState] = useState(() => createState(initialParams));
  const updateState = (changes) => setState((previous) => ({ ...previous, ...changes }));

  const ageBand = state.chosenAgeBand ?? babyAgeBand;
  const symptoms = state.symptoms.filter((symptom) => symptom.ageBands.includes(ageBand));
  const excessSymptoms = listExcessSymptoms(symptoms, ageBand);

  const isSelected = (symptom) => symptoms.some(({ id }) => id === symptom.id);

  const isFull = symptoms.length >= MAX_SYMPTOM_COUNT;

  const setSelected = useStableCallback((symptom, shouldSelect) => {
    if (shouldSelect && isFull && !findRedFlag(symptom, ageBand)) {
      showToast(LIMIT_MESSAGE);
      return;
    }
    setState((previous) => {
      const others = previous.symptoms.filter(
        ({ id, ageBands }) => id !== symptom.id && ageBands.includes(ageBand),
      );
      return { ...previous, symptoms: shouldSelect ? [...others, symptom] : others };
    });
  });

  const clearSymptoms = () => {
    updateState({ symptoms: [] });
    showToast('Symptoms cleared.', { label: 'Undo', onPress: () => updateState({ symptoms }) });
  };

  return {
    ageBand,
    babyAgeBand,
    isAgeConfirmed: state.isAgeConfirmed && ageBand !== null,
    symptoms,
    checkedSymptoms: symptoms.filter((symptom) => !excessSymptoms.includes(symptom)),
    excessSymptoms,
    isSelected,
    setSelected,
    clearSymptoms,
    confirmAgeBand: (chosenAgeBand) => updateState({ chosenAgeBand, isAgeConfirmed: true }),
    editAgeBand: () => updateState({ isAgeConfirmed: false }),
    startCheck: useCallback((params) => updateState(createState(params)), []),
  };
};
