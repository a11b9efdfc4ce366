import { findContractViolation } from './contract';

const buildRequest = (path, body) => ({
  method: 'GET',
  path,
  response: { status: 200, text: JSON.stringify(body) },
});

test('accepts a response that matches openapi.yaml', () => {
  expect(findContractViolation(buildRequest('/health', { status: 'ok' }))).toBeNull();
});

test('reports a missing property', () => {
  expect(findContractViolation(buildRequest('/health', {}))).toMatch(/required property 'status'/);
});

test('reports a path that the server does not have', () => {
  expect(findContractViolation(buildRequest('/unknown', {}))).toMatch(/not in openapi.yaml/);
});
