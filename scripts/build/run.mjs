// The root package's commands, each of which works on a fresh clone.
import { existsSync, realpathSync } from 'node:fs';
import { runChecks } from './checks.mjs';
import { installMissing, ROOT } from './npm.mjs';
import { build } from './targets.mjs';

const SERVER = new URL('../../backend/dist/main.mjs', import.meta.url);

async function serve() {
  if (!existsSync(SERVER)) {
    console.error('Nothing is built yet. Run npm run build, or npm start');
    process.exit(1);
  }
  // In this process, so that a signal reaches the server.
  await import(SERVER);
}

const COMMANDS = {
  install: installMissing,
  build: () => build({ force: true }),
  refresh: build,
  serve,
  start: () => build().then(serve),

  test() {
    installMissing();
    return runChecks();
  },

  // npm runs this hook when it packs or installs from git, but also on a plain install in a clone.
  async prepare() {
    const { npm_command: command, npm_config_local_prefix: project } = process.env;
    const isOwnInstall = realpathSync(project ?? ROOT) === realpathSync(ROOT);
    if (!isOwnInstall || command === 'pack' || command === 'publish') {
      await build();
    }
  },
};

// Taken off, so that the server sees only its own options.
const [command] = process.argv.splice(2, 1);
await COMMANDS[command]();
