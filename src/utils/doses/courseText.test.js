import { describeCourse } from './courseText';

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
