import Bugsnag from '@bugsnag/expo';

import { BUGSNAG_API_KEY } from '../config/environment';

const ALLOWED_METADATA_SECTIONS = ['app', 'device', 'react'];

/** Keeps the error class and stack. A message or a thrown value can quote the caregiver's data. */
const redactEvent = (event) => {
  for (const error of event.errors) error.errorMessage = '[redacted]';
  for (const section of Object.keys(event.toJSON().metaData)) {
    if (!ALLOWED_METADATA_SECTIONS.includes(section)) event.clearMetadata(section);
  }
};

export const createCrashReporter = (apiKey = BUGSNAG_API_KEY) => {
  // Bugsnag throws when it is started without a key.
  if (!apiKey) return { reportError: () => {} };

  Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Request and log breadcrumbs would hold URLs with drug names and coordinates.
    enabledBreadcrumbTypes: ['state'],
    onError: redactEvent,
  });
  return { reportError: (error) => Bugsnag.notify(error) };
};
