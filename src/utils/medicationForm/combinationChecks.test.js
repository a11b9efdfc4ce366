import { buildBaby } from '../../../dev/api-server/fixtures/babies';
import { buildDrug } from '../../../dev/api-server/fixtures/drugs';
import {
  buildAsNeededMedication,
  buildMedication,
} from '../../../dev/api-server/fixtures/medications';
import {
  buildInteractionBatches,
  checkDuplicate,
  checkInteractionCoverage,
  listConcurrentMedications,
} from './combinationChecks';

const TODAY = '2027-01-09';
const MEDICATION = buildAsNeededMedication({ startDate: TODAY, endDate: '2027-01-15' });

const buildContext = (overrides) => ({
  medication: MEDICATION,
  drug: buildDrug(),
  baby: buildBaby(),
  otherMedications: [buildMedication()],
  otherDrugs: [buildDrug({ rxcui: '723' })],
  interactions: [],
  isInteractionDataLoaded: true,
  ...overrides,
});

describe('listConcurrentMedications', () => {
  const listConcurrent = (other) =>
    listConcurrentMedications({ medication: MEDICATION, medications: [other], today: TODAY });

  test.each([
    ['ends today', { endDate: TODAY }],
    ['starts on the last day', { startDate: '2027-01-15' }],
    ['is paused', { active: false }],
  ])('includes a medication that %s', (description, fields) => {
    expect(listConcurrent(buildMedication(fields))).toHaveLength(1);
  });

  test.each([
    ['is the one being saved', { id: MEDICATION.id }],
    ['has ended', { endDate: '2027-01-08' }],
    ['starts after the last day', { startDate: '2027-01-16' }],
  ])('excludes a medication that %s', (description, fields) => {
    expect(listConcurrent(buildMedication(fields))).toEqual([]);
  });
});

test('twelve other drugs need two requests, which both hold the new drug', () => {
  const batches = buildInteractionBatches('1', [...'abcdefghijkl']);

  expect(batches).toEqual([[...'1abcdefghi'], [...'1jkl']]);
});

describe('checkDuplicate', () => {
  const checkPair = (fields, otherFields) =>
    checkDuplicate(
      buildContext({
        medication: buildMedication(fields),
        otherMedications: [buildMedication(otherFields)],
      }),
    );

  test('flags one drug under two names', () => {
    expect(checkPair({ displayName: 'Amoxil' }, {}).level).toBe('serious');
  });

  test('flags a typed name that is already on the list', () => {
    expect(checkPair({ rxcui: null, displayName: 'AMOXICILLIN' }, {}).level).toBe('serious');
  });

  test('passes two different typed names', () => {
    expect(checkPair({ rxcui: null, displayName: 'Gripe water' }, { rxcui: null })).toBeNull();
  });
});

describe('checkInteractionCoverage', () => {
  test('is clear when every medication was compared', () => {
    expect(checkInteractionCoverage(buildContext()).level).toBe('clear');
  });

  test.each([
    ['a request failed', { isInteractionDataLoaded: false }],
    ['the other medication is free text', { otherMedications: [buildMedication({ rxcui: null })] }],
    ['the new drug has no data', { drug: buildDrug({ hasInteractionData: false }) }],
    [
      'the other drug has no data',
      { otherDrugs: [buildDrug({ rxcui: '723', hasInteractionData: false })] },
    ],
  ])('is unchecked when %s', (description, overrides) => {
    expect(checkInteractionCoverage(buildContext(overrides)).level).toBe('unchecked');
  });

  test('is not clear beside a duplicate', () => {
    const context = buildContext({ otherMedications: [buildAsNeededMedication()] });

    expect(checkInteractionCoverage(context)).toBeNull();
  });
});
