import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { getErrorMessage } from '../api/errors';
import { resolveLocation } from '../api/places';
import { useServices } from '../context/ServicesContext';
import { PERSIST_FOR_DEVICE } from '../services/queryPersistence';
import {
  buildDeviceLocation,
  isPositionStale,
  validateLocationText,
} from '../utils/searchLocation';
import { getStoredValue, useStoredValue } from './useStoredValue';

// `{ label, lat, lng }`, with `locatedAt` if it came from the phone.
const SEARCH_LOCATION = {
  name: 'searchLocation',
  defaultValue: null,
  persistence: PERSIST_FOR_DEVICE,
};

/**
 * The stored location that Doctors, Nearest ER and Discounts share, and the props of the
 * LocationField that changes it. With `startsWithDevice`, the screen first asks for the position.
 */
export const useSearchLocation = ({ startsWithDevice = false } = {}) => {
  const services = useServices();
  const [location, setLocation] = useStoredValue(SEARCH_LOCATION);
  const inputRef = useRef(null);
  // Typed text that has not become a location yet, or null.
  const [draft, setDraft] = useState(null);
  const [validationError, setValidationError] = useState(null);
  const [needsPosition, setNeedsPosition] = useState(startsWithDevice);
  const positionMutation = useMutation({ mutationFn: () => services.location.requestPosition() });
  const textMutation = useMutation({ mutationFn: resolveLocation });
  const { mutate: requestPosition } = positionMutation;

  // Callbacks passed to mutate do not run after reset, so a late result cannot replace newer input.
  const locateDevice = useCallback(
    () =>
      requestPosition(undefined, {
        onSuccess: (position) => {
          if (!position.failure) setLocation(buildDeviceLocation(position));
          else if (getStoredValue(SEARCH_LOCATION)?.locatedAt) setLocation(null);
          setNeedsPosition(false);
        },
      }),
    [requestPosition, setLocation],
  );

  useFocusEffect(
    useCallback(() => {
      if (needsPosition || isPositionStale(getStoredValue(SEARCH_LOCATION))) locateDevice();
    }, [locateDevice, needsPosition]),
  );

  const replaceDraft = (text) => {
    setDraft(text);
    setValidationError(null);
    setNeedsPosition(false);
    positionMutation.reset();
    textMutation.reset();
  };

  const selectLocation = (selectedLocation) => {
    setLocation(selectedLocation);
    replaceDraft(null);
  };

  const submitDraft = () => {
    if (draft === null && (location || positionMutation.isPending)) return;
    const text = draft?.trim() ?? '';
    const error = validateLocationText(text);
    setValidationError(error);
    if (error) return;
    textMutation.mutate(text, {
      onSuccess: (resolution) => resolution.location && selectLocation(resolution.location),
    });
  };

  const selectDevice = () => {
    replaceDraft(null);
    locateDevice();
  };

  return {
    location,
    hasDraft: draft !== null,
    isLocating: needsPosition || positionMutation.isPending,
    submitDraft,
    selectDevice,
    focusField: () => inputRef.current.focus(),
    fieldProps: {
      inputRef,
      text: draft ?? location?.label ?? '',
      error: textMutation.error ? getErrorMessage(textMutation.error) : validationError,
      deviceFailure: positionMutation.data?.failure,
      choices: textMutation.data?.choices ?? [],
      isBusy: positionMutation.isPending || textMutation.isPending,
      onChangeText: replaceDraft,
      onSubmit: submitDraft,
      onSelectDevice: selectDevice,
      onSelectChoice: selectLocation,
      onDismissChoices: textMutation.reset,
      onRetry: textMutation.error && textMutation.error.kind !== 'refused' ? submitDraft : null,
    },
  };
};
