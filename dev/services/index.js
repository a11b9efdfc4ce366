import { createFakeBackgroundTaskService } from './fakeBackgroundTask';
import FakeDateTimePicker from './FakeDateTimePicker';
import { createFakeLocationService } from './fakeLocation';
import FakeMapCanvas from './FakeMapCanvas';
import { createFakeNotificationService } from './fakeNotifications';
import { createFakePaymentService } from './fakePayment';
import { createFakePdfService } from './fakePdf';
import { createFakePhotoService } from './fakePhotos';
import { createFakePushService } from './fakePush';
import { createFakeTokenStorage } from './fakeTokenStorage';

/** `permissions` holds the initial state of `camera`, `exactAlarms`, `location`, `notifications`. */
export const createFakeServices = (permissions = {}) => ({
  backgroundTask: createFakeBackgroundTaskService(),
  crashReporter: { reportError: (error) => console.error(error) },
  DateTimePicker: FakeDateTimePicker,
  haptics: { playSuccess: async () => {} },
  location: createFakeLocationService(permissions),
  map: { MapCanvas: FakeMapCanvas },
  notifications: createFakeNotificationService(permissions),
  payment: createFakePaymentService(),
  pdf: createFakePdfService(),
  photos: createFakePhotoService(permissions),
  push: createFakePushService(),
  tokenStorage: createFakeTokenStorage(),
});
