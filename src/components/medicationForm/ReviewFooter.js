import { useEffect, useState } from 'react';

import AppIcon from '../AppIcon';
import FormSubmitButton from '../FormSubmitButton';
import ListRow from '../ListRow';

// Save appears where Review was, so a double tap would otherwise skip the review.
const DOUBLE_TAP_INTERVAL_MS = 400;

/** Enables Save once the checks have finished and each of `warningKeys` is acknowledged. */
const ReviewFooter = ({ form, warningKeys, isChecking }) => {
  const [isWithinDoubleTap, setIsWithinDoubleTap] = useState(true);
  // Keys instead of a boolean, so that a warning that arrives later needs its own acknowledgement.
  const [acknowledgedKeys, setAcknowledgedKeys] = useState([]);
  const isAcknowledged = warningKeys.every((key) => acknowledgedKeys.includes(key));
  const isWaiting = isChecking || isWithinDoubleTap;

  useEffect(() => {
    const timer = setTimeout(() => setIsWithinDoubleTap(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <>
      {warningKeys.length > 0 && (
        <ListRow
          role="checkbox"
          aria-checked={isAcknowledged}
          title="I’ve checked this with the label or the doctor"
          leading={
            <AppIcon
              name={isAcknowledged ? 'checkbox-marked' : 'checkbox-blank-outline'}
              color="primary"
              size={28}
            />
          }
          isLeadingEssential
          trailing={null}
          onPress={() => setAcknowledgedKeys(isAcknowledged ? [] : warningKeys)}
        />
      )}
      <FormSubmitButton
        form={form}
        label={isWaiting ? 'Checking…' : 'Save medication'}
        isDisabled={isWaiting || !isAcknowledged}
      />
    </>
  );
};

export default ReviewFooter;
