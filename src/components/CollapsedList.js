import { useState } from 'react';

import AppButton from './AppButton';

/** Renders `children(visibleItems)`: the first `collapsedCount` of `items`, or all of them. */
const CollapsedList = ({ items, collapsedCount, children }) => {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleItems = isExpanded ? items : items.slice(0, collapsedCount);
  return (
    <>
      {children(visibleItems)}
      {visibleItems.length < items.length && (
        <AppButton
          variant="tonal"
          label={`Show all ${items.length}`}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
};

export default CollapsedList;
