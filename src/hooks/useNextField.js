import { useRef } from 'react';

/** Returns `[ref, props]`. The return key of the field with `props` focuses the one with `ref`. */
export const useNextField = () => {
  const nextFieldRef = useRef(null);
  const previousFieldProps = {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => nextFieldRef.current?.focus(),
  };
  return [nextFieldRef, previousFieldProps];
};
