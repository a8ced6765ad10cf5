// Writes docs/openapi.json from the routes' own schemas. With --check, fails if it is out of date.
import { readFileSync, writeFileSync } from 'node:fs';
import { startTestServer } from '../tests/support';

const FILE = new URL('../../docs/openapi.json', import.meta.url);

const server = await startTestServer();
const described = `${JSON.stringify(server.backend.app.swagger(), null, 2)}\n`;
await server.stop();

if (!process.argv.includes('--check')) {
  writeFileSync(FILE, described);
} else if (readFileSync(FILE, 'utf8') !== described) {
  console.error('docs/openapi.json is out of date. Run npm run openapi');
  process.exitCode = 1;
}
