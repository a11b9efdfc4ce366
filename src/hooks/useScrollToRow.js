import { useEffect, useRef } from 'react';

// Rows change height when the selection changes, and the list needs time to measure them.
const LAYOUT_DELAY_MS = 150;

/** Returns `scrollToRow(index)` and the props for a FlatList whose rows differ in height. */
export const useScrollToRow = () => {
  const listRef = useRef(null);
  const timerRef = useRef(null);

  useEffect(() => () => clearTimeout(timerRef.current), []);

  const scrollToRow = (index) => {
    clearTimeout(timerRef.current);
    timerRef.current = setTimeout(() => {
      const list = listRef.current;
      if (index < list?.props.data.length) list.scrollToIndex({ index });
    }, LAYOUT_DELAY_MS);
  };

  // A row that has not been rendered has no position until the list scrolls near it.
  const onScrollToIndexFailed = ({ index, averageItemLength }) => {
    listRef.current.scrollToOffset({ offset: index * averageItemLength, animated: false });
    scrollToRow(index);
  };

  return { scrollToRow, listProps: { ref: listRef, onScrollToIndexFailed } };
};
