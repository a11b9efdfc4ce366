import { useState } from 'react';

/** Like useState, but the dose follows `doses`, so an open sheet shows a record as it arrives. */
export const useSelectedDose = (doses) => {
  const [selectedDose, selectDose] = useState(null);
  return [doses.find((dose) => dose.key === selectedDose?.key) ?? selectedDose, selectDose];
};
