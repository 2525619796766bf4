import {existsSync} from 'node:fs';
import path from 'node:path';

import concurrently from 'concurrently';

import {loadEnvironment, rootDirectory} from './loadEnvironment';

loadEnvironment();

if (!existsSync(path.join(rootDirectory, 'server/node_modules'))) {
  console.error(
    'server/node_modules is missing: run `npm ci --prefix server`.',
  );
  process.exit(1);
}

const {PORT, METRO_PORT, PREVIEW_PORT} = process.env;

console.log(`Preview  http://localhost:${PREVIEW_PORT}
Server   http://localhost:${PORT}
Metro    http://localhost:${METRO_PORT}
Sign-in codes appear below. Press Ctrl-C to stop.
`);

const {result} = concurrently(
  [
    {name: 'server', command: 'npm run --silent dev --prefix server'},
    {
      name: 'metro',
      command: `react-native start --no-interactive --port ${METRO_PORT}`,
    },
    {name: 'preview', command: 'webpack serve --config dev/webpack.config.js'},
  ],
  {
    cwd: rootDirectory,
    prefixColors: ['blue', 'yellow', 'green'],
    killOthersOn: ['failure', 'success'],
  },
);

result.catch(() => {
  process.exitCode = 1;
});
