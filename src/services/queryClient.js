import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager, QueryClient } from '@tanstack/react-query';
import { AppState } from 'react-native';

// By default NetInfo requests a Google URL every minute on iOS, for a value that the app does not
// use. configure removes existing listeners, so it runs on import, before Bugsnag adds its own.
NetInfo.configure({ reachabilityShouldRun: () => false });

// With networkMode "always" and no retries, an offline request fails at once instead of pausing,
// and a slow one fails after a single timeout.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', refetchOnReconnect: true, retry: false, staleTime: 30_000 },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

/** Makes queries refetch when the phone reconnects or the app returns to the foreground. */
export const connectQueryClientToDevice = () => {
  onlineManager.setEventListener((setOnline) =>
    // isConnected is null while unknown.
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) =>
      setFocused(state === 'active'),
    );
    return () => subscription.remove();
  });
};
