const API_PORT = process.env.E2E_API_PORT ?? '8100';
const APP_PORT = process.env.E2E_APP_PORT ?? '8181';

// The tests drop their database, so it is never the one that DATABASE_URL names.
const databaseUrl = new URL(process.env.DATABASE_URL ?? 'postgresql:///tendling');
databaseUrl.pathname += '_e2e';

module.exports = {
  API_PORT,
  APP_PORT,
  API_URL: `http://127.0.0.1:${API_PORT}`,
  APP_URL: `http://localhost:${APP_PORT}`,
  DATABASE_URL: databaseUrl.href,
};
