// Prepares the database, then runs Django and Expo until either exits or Ctrl-C is pressed.
// Arguments are passed to `expo start`.
import { spawnSync } from 'node:child_process';

import { concurrently } from 'concurrently';

const API_PORT = process.env.API_PORT ?? '8000';
const APP_PORT = process.env.APP_PORT ?? '8081';
const DEV_LAN_HOST = process.env.DEV_LAN_HOST;
const apiUrl = `http://${DEV_LAN_HOST ?? '127.0.0.1'}:${API_PORT}`;

const preparation = spawnSync('npm run -s manage -- prepare_database', {
  shell: true,
  stdio: 'inherit',
});
if (preparation.status !== 0) process.exit(1);

console.log(`
App:    http://localhost:${APP_PORT}
Admin:  ${apiUrl}/admin/
Logins: dev/README.md
`);

const serverCommand = [
  'poetry -C server run uvicorn config.asgi:application',
  `--host ${DEV_LAN_HOST ?? '127.0.0.1'} --port ${API_PORT}`,
  '--reload --lifespan off --log-level warning',
].join(' ');

const appCommand = [
  `expo start dev --port ${APP_PORT} --host ${DEV_LAN_HOST ? 'lan' : 'localhost'}`,
  ...process.argv.slice(2),
].join(' ');

const { result } = concurrently(
  [
    {
      name: 'server',
      command: serverCommand,
      env: {
        DJANGO_SETTINGS_MODULE: 'dev.settings',
        ...(DEV_LAN_HOST && { ALLOWED_HOSTS: DEV_LAN_HOST }),
      },
    },
    { name: 'app', command: appCommand, env: { EXPO_PUBLIC_API_URL: apiUrl } },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['magenta', 'cyan'] },
);

result.catch(() => {
  process.exitCode = 1;
});
