import { buildMedication } from '../../../dev/api-server/fixtures/medications';
import { convertAnswerToRecord, listPassedDoses } from './passedDoses';

const timeZone = 'America/Los_Angeles';

const getInstant = (clockTime) => new Date(`2027-01-09T${clockTime}:00-08:00`);

const listDosesAt = (clockTime, fields) =>
  listPassedDoses({ medication: buildMedication(fields), timeZone, now: getInstant(clockTime) });

describe('listPassedDoses', () => {
  test.each([
    ['07:59', []],
    ['08:00', ['08:00']],
    ['21:00', ['08:00', '20:00']],
  ])('at %s in the baby’s time zone lists %j', (clockTime, expectedTimes) => {
    expect(listDosesAt(clockTime).map(({ time }) => time)).toEqual(expectedTimes);
  });

  test('is empty for a course that starts tomorrow', () => {
    expect(listDosesAt('21:00', { startDate: '2027-01-10' })).toEqual([]);
  });
});

describe('convertAnswerToRecord', () => {
  const [dose] = listDosesAt('08:00');
  const convertAnswerAt = (clockTime, answer) =>
    convertAnswerToRecord({
      dose,
      answer,
      givenTime: '08:20',
      timeZone,
      now: getInstant(clockTime),
    });

  test('"yes" is taken at the entered time', () => {
    expect(convertAnswerAt('11:00', 'yes')).toEqual({
      status: 'taken',
      actedAt: getInstant('08:20'),
    });
  });

  test('"no" skips a dose that would show as missed', () => {
    expect(convertAnswerAt('09:00', 'no').status).toBe('skipped');
  });

  test('"no" leaves a dose that is still due', () => {
    expect(convertAnswerAt('08:59', 'no')).toBeNull();
  });

  test('"unsure" records nothing', () => {
    expect(convertAnswerAt('11:00', 'unsure')).toBeNull();
  });
});
