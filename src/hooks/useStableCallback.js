import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns an event handler whose identity never changes, and which calls the latest `callback`. */
export const useStableCallback = (callback) => {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...callbackArguments) => callbackRef.current(...callbackArguments), []);
};
