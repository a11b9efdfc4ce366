import { readFileSync } from 'node:fs';

import { parse } from 'yaml';

import { ARTICLE_COVERS } from '../../assets/illustrations/covers';
import { ARTICLE_TAG_LABELS } from '../constants/articleTags';

const { properties } = parse(readFileSync('server/openapi.yaml', 'utf8')).components.schemas
  .Article;

test('each cover that an editor can select has a drawing', () => {
  expect(new Set(Object.keys(ARTICLE_COVERS))).toEqual(new Set(properties.cover.enum));
});

test('each tag that an editor can select has a label', () => {
  expect(Object.keys(ARTICLE_TAG_LABELS)).toEqual(properties.tags.items.enum);
});
