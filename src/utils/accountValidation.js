import { string } from 'yup';

const MIN_PASSWORD_LENGTH = 8;
const MAX_NAME_LENGTH = 30;

export const NEW_PASSWORD_HINT = `At least ${MIN_PASSWORD_LENGTH} characters. Try a few words.`;

export const emailSchema = string()
  .trim()
  .required('Enter your email address.')
  .matches(/^\S+@\S+\.\S+$/, {
    message: 'Enter an email address like name@example.com.',
    excludeEmptyString: true,
  });

export const currentPasswordSchema = string().required('Enter your password.');

export const newPasswordSchema = string()
  .required('Choose a password.')
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`);

// The server counts code points, and String.length counts UTF-16 code units.
export const nameSchema = string()
  .trim()
  .test(
    'max-code-points',
    `Use at most ${MAX_NAME_LENGTH} characters.`,
    (name = '') => Array.from(name.normalize('NFC')).length <= MAX_NAME_LENGTH,
  );

export const displayNameSchema = nameSchema.required('Enter your name.');
