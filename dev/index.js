import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { createPushService } from '../src/services/push';
import { queryClient } from '../src/services/queryClient';
import { registerBackgroundHandlers } from '../src/services/reminders/backgroundHandlers';
import DevApp from './DevApp';
import { createFakeServices } from './services';

// The default on a phone. Without it a browser keeps inactive tabs reachable by keyboard.
enableScreens();

// Playwright sets devPermissions before the page loads, such as { location: 'denied' }.
const services = { ...createFakeServices(globalThis.devPermissions), push: createPushService() };

// Lets the browser console and Playwright switch the fakes and inspect the cache.
globalThis.devServices = services;
globalThis.devQueryClient = queryClient;

registerBackgroundHandlers(services);

registerRootComponent(() => <DevApp services={services} />);
