import Bugsnag from '@bugsnag/expo';
import * as SecureStore from 'expo-secure-store';

import { createCrashReporter } from './crashReporter';

const API_KEY = '0123456789abcdef0123456789abcdef';

const mockReports = [];

// The real client builds each report. Only its delivery and its device ID storage are replaced.
jest.mock('@bugsnag/delivery-expo', () => () => ({
  sendEvent: (payload) => mockReports.push(JSON.stringify(payload)),
}));
jest.mock('expo-secure-store', () => ({ getItem: jest.fn(() => null), setItem: () => {} }));

const createReport = async (thrownValue) => {
  Bugsnag.notify(thrownValue);
  await new Promise((resolve) => setTimeout(resolve));
  return mockReports.pop();
};

test('does not start Bugsnag without a key', () => {
  createCrashReporter('').reportError(new Error('failure'));

  expect(Bugsnag.isStarted()).toBe(false);
});

test('an unreadable keychain does not prevent the launch', () => {
  SecureStore.getItem.mockImplementationOnce(() => {
    throw new Error('Could not decrypt the value');
  });

  expect(createCrashReporter(API_KEY)).toEqual({ reportError: expect.any(Function) });
});

describe('with a key', () => {
  beforeAll(() => {
    jest.spyOn(console, 'debug').mockImplementation(() => {});
    jest.spyOn(console, 'warn').mockImplementation(() => {});
    createCrashReporter(API_KEY);
  });

  test('a report keeps the error class and the stack', async () => {
    const [exception] = JSON.parse(await createReport(new RangeError('failure'))).events[0]
      .exceptions;

    expect(exception.errorClass).toBe('RangeError');
    expect(exception.stacktrace[0].file).toContain('crashReporter.test.js');
  });

  test.each([
    ['a message', new Error('GET /conditions/croup')],
    ['a cause', new Error('failure', { cause: new Error('croup') })],
    ['a cause that is not an Error', new Error('failure', { cause: { condition: 'croup' } })],
    ['a thrown object', { condition: 'croup' }],
    ['a thrown string', 'croup'],
  ])('a report omits %s', async (description, thrownValue) => {
    expect(await createReport(thrownValue)).not.toContain('croup');
  });

  test('a report omits earlier console output', async () => {
    console.warn('croup');

    expect(await createReport(new Error('failure'))).not.toContain('croup');
  });
});
