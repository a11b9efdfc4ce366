import { getShortestIntervalHours, proposeTimes } from './doseTimes';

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
