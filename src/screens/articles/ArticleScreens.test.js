import { fireEvent, screen } from '@testing-library/react-native';

import { buildArticle } from '../../../dev/api-server/fixtures/articles';
import { buildCondition } from '../../../dev/api-server/fixtures/conditions';
import { pressButton, pressControl } from '../../../dev/testing/interactions';
import { apiServer, renderApp } from '../../../dev/testing/renderApp';

const CROUP_ARTICLE = buildArticle({
  id: 'croup-research',
  title: 'What helps croup',
  tags: ['research'],
  body: 'A steroid eases the swelling.',
  conditions: [{ id: 'croup', title: 'Croup' }],
  reviewedBy: 'Dr. Example',
  reviewedAt: '2026-11-02',
});

const searchArticles = (text) =>
  fireEvent.changeText(screen.getByLabelText('Search articles'), text);

beforeEach(() => {
  apiServer.tables.articles.push(buildArticle(), CROUP_ARTICLE);
  apiServer.tables.conditions.push(buildCondition());
});

describe('list', () => {
  test('shows the tag and reading time of an article', async () => {
    await renderApp({ path: 'articles' });

    expect(await screen.findByText('Sleep · 3 min read')).toBeOnTheScreen();
  });

  test('shows the articles of the selected tag', async () => {
    apiServer.tables.articleHits.set('feeding', [buildArticle({ title: 'First foods' })]);
    await renderApp({ path: 'articles' });

    await pressControl('radio', 'Feeding');

    expect(await screen.findByText('First foods')).toBeOnTheScreen();
  });

  test('searches for the trimmed text', async () => {
    apiServer.tables.articleHits.set('solids', [buildArticle({ title: 'First foods' })]);
    await renderApp({ path: 'articles' });

    searchArticles(' solids ');

    expect(await screen.findByText('First foods')).toBeOnTheScreen();
  });

  test('offers all articles when nothing matches', async () => {
    await renderApp({ path: 'articles' });
    searchArticles('xylophone');

    await pressButton('Show all articles');

    expect(await screen.findByText('Safe sleep')).toBeOnTheScreen();
  });

  test('Retry loads the list after a connection failure', async () => {
    apiServer.dropRequests('GET /articles');
    await renderApp({ path: 'articles' });
    await screen.findByText('You’re offline');

    apiServer.clearFaults();
    await pressButton('Retry');

    expect(await screen.findByText('Safe sleep')).toBeOnTheScreen();
  });
});

describe('page', () => {
  test('says that an article awaits review', async () => {
    await renderApp({ path: 'articles/safe-sleep' });

    expect(await screen.findByText('Awaiting medical review')).toBeOnTheScreen();
  });

  test('names the reviewer of a reviewed article', async () => {
    await renderApp({ path: 'articles/croup-research' });

    expect(await screen.findByText(/reviewed by Dr\. Example on Nov 2, 2026/)).toBeOnTheScreen();
  });

  test('says that a deleted article is no longer available', async () => {
    await renderApp({ path: 'articles/deleted' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
  });

  test('opens a related condition', async () => {
    await renderApp({ path: 'articles/croup-research' });

    fireEvent.press(await screen.findByText('Croup'));

    expect(await screen.findByText('Keep your child calm.')).toBeOnTheScreen();
  });

  test('opens from the page of a related condition', async () => {
    apiServer.tables.articleHits.set('croup', [CROUP_ARTICLE]);
    await renderApp({ path: 'conditions/croup' });

    fireEvent.press(await screen.findByText(CROUP_ARTICLE.title));

    expect(await screen.findByText(CROUP_ARTICLE.body)).toBeOnTheScreen();
  });
});
