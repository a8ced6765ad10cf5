import { execFile } from 'node:child_process';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { spawnBackend } from '../../backend/tests/support';
import { startScriptedProviders } from '../../backend/tests/support/scriptedProviders';

const CHECKOUT = resolve(import.meta.dirname, '../..');

// As in a user's own shell: nothing of the npm run or the test run that started this.
const userEnv = Object.fromEntries(
  Object.entries(process.env).filter(
    ([name]) =>
      !/^(npm_(package_.*|lifecycle_.*|command|config_local_prefix)|NODE_ENV|VITEST.*)$/.test(name)
  )
);
userEnv.PATH = userEnv.PATH.replace(/[^:]*node_modules[^:]*:/g, '');

const npm = (cwd, ...args) =>
  promisify(execFile)('npm', args, { cwd, env: userEnv, maxBuffer: 64 * 1024 * 1024 });

async function emptyProject() {
  const folder = await mkdtemp(join(tmpdir(), 'stargazing-install-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  await writeFile(join(folder, 'package.json'), '{"private":true}');
  return folder;
}

async function expectWorkingCommand(project) {
  const providers = await startScriptedProviders();
  onTestFinished(providers.close);
  const server = await spawnBackend(
    { ...providers.env, DATA_DIR: join(project, 'data'), DISABLED_JOBS: '' },
    { command: [join(project, 'node_modules/.bin/stargazing-forecast')], cwd: project }
  );
  onTestFinished(async () => void (await server.kill()));

  const ana = await server.signIn();
  const site = await ana.addSite();
  expect(site.timezone).toBe('Europe/Berlin');
  expect(site.estimatedSqm).toBeLessThan(19);
  expect((await ana.get(`/forecast?locationId=${site.id}`)).body.nights).toHaveLength(3);
  await (await ana.openSocket()).close();

  const page = await (await fetch(server.url)).text();
  const scripts = [...page.matchAll(/<script[^>]* src="([^"]+)"/g)].map(([, path]) => path);
  expect(scripts).not.toEqual([]);
  for (const path of [...scripts, '/app/canvaskit.wasm']) {
    const response = await fetch(server.url + path, { headers: { 'accept-encoding': 'br' } });
    await response.arrayBuffer();
    expect([path, response.status, response.headers.get('content-encoding')]).toEqual([
      path,
      200,
      'br',
    ]);
  }

  // Assets are named after their source paths, and npm leaves some folder names out of a package.
  const filesOf = async root =>
    (await readdir(join(root, 'mobile/dist/web'), { recursive: true })).filter(file =>
      /\.(png|jpg|webp|ttf)$/.test(file)
    );
  expect(await filesOf(join(project, 'node_modules/stargazing-forecast'))).toHaveLength(
    (await filesOf(CHECKOUT)).length
  );
  expect(await server.stop()).toBe(0);
}

describe('the stargazing-forecast command serves the API and the app outside the checkout', () => {
  it('from the tarball of npm pack', async () => {
    const project = await emptyProject();
    const { stdout } = await npm(CHECKOUT, 'pack', '--silent', '--pack-destination', project);
    await npm(project, 'install', '--no-audit', `./${stdout.trim()}`);
    await expectWorkingCommand(project);
  });

  it('from a git URL, at the last commit', async () => {
    const project = await emptyProject();
    await npm(project, 'install', '--no-audit', `git+${pathToFileURL(CHECKOUT)}`);
    await expectWorkingCommand(project);
  });
});
