import { APP_URL_PREFIX } from '../services/links';
import { formatDate, formatTime } from './dateFormat';

const CODE_PATTERN = /\b[A-Z2-9]{5}-[A-Z2-9]{5}\b/g;

/** Returns "Monday at 3:00 PM". */
export const formatExpiry = (expiresAt) =>
  `${formatDate(expiresAt, 'EEEE')} at ${formatTime(expiresAt)}`;

export const buildInvitationMessage = ({ nickname }, { code, expiresAt }) =>
  [
    `Help me care for ${nickname} in the Tendling app. Open Account, tap “Join with a code”, and enter ${code}.`,
    `The code works once, until ${formatExpiry(expiresAt)}.`,
    `${APP_URL_PREFIX}join?code=${code}`,
  ].join('\n');

/** Returns the code within a pasted invitation message, or else `text` itself. */
export const extractInvitationCode = (text) => text.match(CODE_PATTERN)?.at(-1) ?? text;
