import { filterSymptoms } from './symptomFilter';

const SYMPTOMS = [
  { name: 'Barking cough', synonyms: [] },
  { name: 'Cough', synonyms: [] },
  { name: 'Hard to wake', synonyms: ['won’t wake up'] },
];

test.each([
  ['a prefix, shortest name first', 'cou', ['Cough', 'Barking cough']],
  ['a straight apostrophe', "won't wake", ['Hard to wake']],
  ['an extra word', 'she won’t wake', ['Hard to wake']],
  ['nothing for punctuation', '?!', []],
])('matches %s', (_, text, expectedNames) => {
  expect(filterSymptoms(SYMPTOMS, text).map(({ name }) => name)).toEqual(expectedNames);
});
