import Bugsnag from '@bugsnag/expo';

import { BUGSNAG_API_KEY } from '../config/environment';

export const createCrashReporter = (apiKey = BUGSNAG_API_KEY) => {
  // Bugsnag throws when it is started without a key.
  if (!apiKey) return { reportError: () => {} };

  // Request and log breadcrumbs would hold URLs with drug names and coordinates.
  Bugsnag.start({ apiKey, enabledBreadcrumbTypes: ['state'] });
  return { reportError: (error) => Bugsnag.notify(error) };
};
