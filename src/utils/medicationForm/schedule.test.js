import { describeCourse, getShortestIntervalHours, proposeTimes } from './schedule';

describe('proposeTimes', () => {
  test.each([
    [1, ['08:00']],
    [2, ['08:00', '20:00']],
    [3, ['06:00', '14:00', '22:00']],
    [4, ['06:00', '12:00', '18:00', '00:00']],
    [5, ['06:00', '10:50', '15:35', '20:25', '01:10']],
  ])('spaces %i times over 24 hours', (timeCount, expectedTimes) => {
    expect(proposeTimes(timeCount)).toEqual(expectedTimes);
  });

  test('keeps a first time that the caregiver chose', () => {
    expect(proposeTimes(2, ['07:30'])).toEqual(['07:30', '19:30']);
  });

  test('replaces a default first time', () => {
    expect(proposeTimes(3, ['08:00', '20:00'])[0]).toBe('06:00');
  });
});

test('the shortest interval can span midnight', () => {
  expect(getShortestIntervalHours(['23:00', '12:00', '01:30'])).toBe(2.5);
});

describe('describeCourse', () => {
  const course = { times: ['08:00', '20:00'], startDate: '2027-03-10', endDate: '2027-03-19' };

  test('counts the first and last day, across a daylight saving change', () => {
    expect(describeCourse(course).title).toBe('20 doses over 10 days');
  });

  test('has no total without an end date', () => {
    expect(describeCourse({ ...course, endDate: null }).title).toBe('No end date');
  });

  test('has no total for an as-needed medication', () => {
    expect(describeCourse({ ...course, isAsNeeded: true, times: [] }).title).toBe('For 10 days');
  });
});
