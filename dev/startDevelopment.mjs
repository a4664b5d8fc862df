// `npm run dev`: the server, Metro, the phone preview and the web version.
import {existsSync} from 'node:fs';
import {concurrently} from 'concurrently';
import {TEST_LOGINS, TEST_LOGIN_CODE} from '../server/dev/testLogins.js';

if (!existsSync(new URL('../server/node_modules', import.meta.url))) {
  console.error(
    'The server\'s packages are missing. Run "npm ci --prefix server".',
  );
  process.exit(1);
}

console.log(`
  Phone preview  http://localhost:5173
  Web version    http://localhost:5174/app/
  API            http://localhost:${process.env.PORT ?? 3000}
  Metro          http://localhost:8081
  Test logins    ${TEST_LOGINS.map(login => login.contact).join(', ')} (code ${TEST_LOGIN_CODE})
`);

const {result} = concurrently(
  [
    {name: 'server', command: 'npm run dev --silent --prefix server'},
    {
      name: 'metro',
      command: 'react-native start --no-interactive --host 127.0.0.1',
    },
    {
      name: 'preview',
      command: 'vite --config dev/vite.config.mjs --logLevel warn',
    },
    {
      name: 'web',
      command: 'npm run dev --silent --workspace web -- --logLevel warn',
    },
  ],
  {killOthersOn: 'failure', prefixColors: 'auto'},
);
// The process that failed has already printed its error.
await result.catch(() => process.exit(1));
