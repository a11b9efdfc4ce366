import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

const UPDATE_INTERVAL_MS = 15_000;

/** Returns a Date that advances while the screen is open and when the app is resumed. */
export const useCurrentTime = () => {
  const [currentTime, setCurrentTime] = useState(() => new Date());
  useEffect(() => {
    const updateTime = () => setCurrentTime(new Date());
    const timer = setInterval(updateTime, UPDATE_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', updateTime);
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, []);
  return currentTime;
};
