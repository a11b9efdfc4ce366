import { useEffect, useRef } from 'react';

/**
 * Returns a ref for a ScrollView or FlatList, which scrolls to the top when `resetKey` changes.
 * Unlike a `key`, it does not remount the rows.
 */
export const useScrollReset = (resetKey) => {
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [resetKey]);
  return scrollRef;
};
