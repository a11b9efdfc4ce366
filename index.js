import { registerRootComponent } from 'expo';

import App from './App';
import { createBackgroundTaskService } from './src/services/backgroundTask';
import { createCrashReporter } from './src/services/crashReporter';
import { createHapticsService } from './src/services/haptics';
import { createLocationService } from './src/services/location';
import { createMapService } from './src/services/map';
import NativeDateTimePicker from './src/services/NativeDateTimePicker';
import { createNotificationService } from './src/services/notifications';
import { createPaymentService } from './src/services/payment';
import { createPdfService } from './src/services/pdf';
import { createPhotoService } from './src/services/photos';
import { createPushService } from './src/services/push';
import { registerBackgroundHandlers } from './src/services/reminders/backgroundHandlers';
import { createTokenStorage } from './src/services/tokenStorage';

const services = {
  crashReporter: createCrashReporter(),
  backgroundTask: createBackgroundTaskService(),
  DateTimePicker: NativeDateTimePicker,
  haptics: createHapticsService(),
  location: createLocationService(),
  map: createMapService(),
  notifications: createNotificationService(),
  payment: createPaymentService(),
  pdf: createPdfService(),
  photos: createPhotoService(),
  push: createPushService(),
  tokenStorage: createTokenStorage(),
};

// The system can start the app for a notification action without mounting any component.
registerBackgroundHandlers(services);

registerRootComponent(() => <App services={services} />);
