import { useCallback, useState } from 'react';

/** Like useState, but the value is `defaultValue` again whenever `key` changes. */
export const useKeyedState = (key, defaultValue) => {
  const [entry, setEntry] = useState(null);
  const setValue = useCallback((value) => setEntry({ key, value }), [key]);
  return [entry?.key === key ? entry.value : defaultValue, setValue];
};
