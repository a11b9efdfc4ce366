import Bugsnag from '@bugsnag/expo';

import { BUGSNAG_API_KEY } from '../config/environment';

const ALLOWED_METADATA_SECTIONS = ['app', 'device', 'react'];
const DISABLED_REPORTER = { reportError: () => {} };

/** Keeps the error class and stack. A message or a thrown value can quote the caregiver's data. */
const redactEvent = (event) => {
  for (const error of event.errors) error.errorMessage = '[redacted]';
  for (const section of Object.keys(event.toJSON().metaData)) {
    if (!ALLOWED_METADATA_SECTIONS.includes(section)) event.clearMetadata(section);
  }
};

export const createCrashReporter = (apiKey = BUGSNAG_API_KEY) => {
  // Bugsnag throws when it is started without a key.
  if (!apiKey) return DISABLED_REPORTER;

  try {
    Bugsnag.start({
      apiKey,
      autoTrackSessions: false,
      // Request and log breadcrumbs would hold URLs with drug names and coordinates.
      enabledBreadcrumbTypes: ['state'],
      onError: redactEvent,
    });
  } catch {
    // Bugsnag reads its device id from SecureStore, which throws if the keychain is unreadable.
    // The entry file calls this function first, so the error would terminate the app at launch.
    return DISABLED_REPORTER;
  }
  return { reportError: (error) => Bugsnag.notify(error) };
};
