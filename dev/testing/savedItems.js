import { waitFor } from '@testing-library/react-native';

import { getUserKey, listKeys } from '../../src/services/storage';
import { buildArticle } from '../api-server/fixtures/articles';
import { buildCondition } from '../api-server/fixtures/conditions';
import { buildDrug } from '../api-server/fixtures/drugs';
import { buildPlace } from '../api-server/fixtures/places';
import { buildUser } from '../api-server/fixtures/users';
import { apiServer, renderApp } from './renderApp';

/** Adds one page of each saved type to the stand-in API server. */
export const createSavablePages = () => {
  apiServer.tables.conditions.push(buildCondition());
  apiServer.tables.drugs.push(buildDrug());
  apiServer.tables.articles.push(buildArticle());
  apiServer.tables.places.push(
    ...['doctor', 'hospital', 'pharmacy'].map((kind) => buildPlace({ kind, name: `Elm ${kind}` })),
  );
};

export const listStoredPageKeys = () => listKeys(getUserKey(buildUser().id, 'pinned-query:'));

export const waitForStoredPageCount = (pageCount) =>
  waitFor(async () => expect(await listStoredPageKeys()).toHaveLength(pageCount));

export const openWithItems = (path, ...items) => {
  apiServer.tables.savedItems.push(...items);
  return renderApp({ path, isSignedIn: true });
};
