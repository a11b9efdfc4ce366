import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildCondition } from '../../../dev/api-server/fixtures/conditions';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const ECZEMA = buildCondition({ id: 'eczema', title: 'Eczema' });

const openList = async () => {
  apiServer.tables.conditions.push(buildCondition(), ECZEMA);
  await renderApp({ path: 'conditions' });
};

const openDetail = async (fields) => {
  apiServer.tables.conditions.push(buildCondition(fields));
  await renderApp({ path: 'conditions/croup' });
  await screen.findByRole('heading', { name: 'Croup' });
};

describe('list', () => {
  test('filters by first letter', async () => {
    await openList();

    await pressControl('radio', 'E');

    expect(screen.getByText('Eczema')).toBeOnTheScreen();
    expect(screen.queryByText('Croup')).toBeNull();
  });

  test('shows only the search hits', async () => {
    apiServer.tables.conditionHits.exema = [ECZEMA];
    await openList();
    await screen.findByText('Croup');

    fireEvent.changeText(screen.getByLabelText('Search conditions'), 'exema');

    await waitFor(() => expect(screen.queryByText('Croup')).not.toBeOnTheScreen());
    expect(screen.getByText('Eczema')).toBeOnTheScreen();
  });

  test('offers the symptom checker when nothing matches', async () => {
    await openList();
    fireEvent.changeText(screen.getByLabelText('Search conditions'), 'xylophone');

    await pressButton('Check symptoms');

    expect(await screen.findByText('Step 1 of 2')).toBeOnTheScreen();
  });
});

describe('detail', () => {
  test('shows every text field of the condition', async () => {
    const { summary, causes, treatments, whenToCall, icdCode } = buildCondition();

    await openDetail();

    for (const text of [summary, causes, treatments, whenToCall, icdCode]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says that an unreviewed page awaits review', async () => {
    await openDetail();

    expect(screen.getByText('Awaiting medical review')).toBeOnTheScreen();
  });

  test('names the reviewer and the date', async () => {
    await openDetail({ reviewedBy: 'Dr. Example', reviewedAt: '2026-11-02' });

    expect(screen.getByText('Medically reviewed by Dr. Example on Nov 2, 2026')).toBeOnTheScreen();
  });

  test('links to a related drug', async () => {
    await openDetail({ relatedDrugs: [{ rxcui: '3264', name: 'dexamethasone', category: '' }] });

    expect(screen.getByRole('button', { name: 'Dexamethasone' })).toBeOnTheScreen();
  });

  test('lists a danger sign apart from the other symptoms', async () => {
    await openDetail({ generalSymptoms: [{ id: 'stridor', name: 'Stridor', isDangerSign: true }] });

    expect(screen.getByText('Signs that need emergency care')).toBeOnTheScreen();
    expect(screen.queryByText('Can come with')).toBeNull();
  });

  test('offers the nearest ER for an emergency', async () => {
    await openDetail({ careLevel: 'emergency' });

    expect(screen.getByRole('button', { name: 'Nearest ER' })).toBeOnTheScreen();
  });

  test('says when the condition no longer exists', async () => {
    await renderApp({ path: 'conditions/removed' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });
});
