import { startApiServer } from '../../dev/api-server';
import { apiClient } from './client';

let apiServer;

beforeEach(async () => {
  apiServer = await startApiServer();
  apiClient.defaults.baseURL = apiServer.url;
});

afterEach(() => apiServer.close());

test('a request times out after 10 seconds by default', async () => {
  const response = await apiClient.get('/health');

  expect(response.config.timeout).toBe(10_000);
});

test('a timeout is an offline error', async () => {
  apiServer.delayRequests(60_000);

  await expect(apiClient.get('/health', { timeout: 50 })).rejects.toMatchObject({
    kind: 'offline',
  });
});

test('a dropped connection is an offline error', async () => {
  apiServer.dropRequests();

  await expect(apiClient.get('/health')).rejects.toMatchObject({ kind: 'offline' });
});

test('a 4xx carries the message of the server', async () => {
  apiServer.refuseRequests({ status: 400, message: 'Pick a symptom.' });

  await expect(apiClient.get('/health')).rejects.toMatchObject({
    kind: 'refused',
    message: 'Pick a symptom.',
  });
});

test('a 4xx without the error format is a server error', async () => {
  apiServer.refuseRequests({ status: 403 });

  await expect(apiClient.get('/health')).rejects.toMatchObject({ kind: 'server' });
});

test('a 5xx is a server error', async () => {
  apiServer.failRequests();

  await expect(apiClient.get('/health')).rejects.toMatchObject({ kind: 'server' });
});
