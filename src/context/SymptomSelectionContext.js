import { createContext, use } from 'react';

/** Holds the value of useSymptomSelectionState for the screens of the Symptoms tab. */
export const SymptomSelectionContext = createContext(null);

export const useSymptomSelection = () => use(SymptomSelectionContext);
