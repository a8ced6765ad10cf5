import {
  copyFileSync,
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  utimesSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished } from 'vitest';
import { DAY_MS } from '@stargazing/core/time';
import { BERLIN, bodyOf, createEmbeddedDatabase, spawnBackend } from '../support';
import { serverForTest } from '../support/suite';

function folderForTest() {
  const folder = mkdtempSync(join(tmpdir(), 'stargazing-disk-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function backendOn(disk, DATA_DIR) {
  const NODE_OPTIONS = `--require "${join(import.meta.dirname, '../support/simulatedDisk.cjs')}"`;
  const backend = await spawnBackend({ DATA_DIR, SIMULATED_DISK: disk, NODE_OPTIONS });
  onTestFinished(async () => void (await backend.kill()));
  return backend;
}

/** A name that was never synced is gone, and a file that was never synced is empty. */
function restoreSynced(disk, identity, folder) {
  const listing = join(disk, identity);
  for (const entry of existsSync(listing) ? JSON.parse(readFileSync(listing, 'utf8')) : []) {
    const path = join(folder, entry.name);
    if (entry.isFolder) {
      mkdirSync(path);
      restoreSynced(disk, entry.identity, path);
    } else if (existsSync(join(disk, entry.identity))) {
      copyFileSync(join(disk, entry.identity), path);
    } else {
      writeFileSync(path, '');
    }
  }
}

async function sitesAfterRestart(user, DATA_DIR) {
  const server = await serverForTest({ database: { env: { DATA_DIR } } });
  return (await bodyOf(user.via(server).get('/locations'))).map(site => site.id);
}

describe('the embedded database', () => {
  it('keeps all that it acknowledged through a power cut soon after its first start', async () => {
    const disk = folderForTest();
    const backend = await backendOn(disk, folderForTest());
    const ana = await backend.signIn();
    const acknowledged = [];
    while (acknowledged.length < 20) {
      acknowledged.push((await ana.addSite()).id);
    }
    await backend.kill();

    const afterTheCut = folderForTest();
    restoreSynced(disk, 'root', afterTheCut);
    // A machine with no battery for its clock wakes up in the past.
    const ahead = new Date(Date.now() + DAY_MS);
    utimesSync(join(afterTheCut, 'in-use.lock'), ahead, ahead);
    expect(await sitesAfterRestart(ana, afterTheCut)).toEqual(acknowledged);
  });

  it('stops with a clear line when the disk is full, and loses nothing', async () => {
    const disk = folderForTest();
    const { env, drop } = await createEmbeddedDatabase();
    onTestFinished(drop);
    const backend = await backendOn(disk, env.DATA_DIR);
    const ana = await backend.signIn();
    const site = await ana.addSite();

    writeFileSync(join(disk, 'full'), '');
    const reply = await ana.post('/locations', BERLIN).catch(() => undefined);
    expect(reply?.status).not.toBe(201);
    expect(await backend.exited).toBe(1);
    expect(backend.output()).toMatch(/^Stopping: The database in .*No space left on device.*$/m);
    expect(backend.output()).not.toContain('did not finish');

    expect(await sitesAfterRestart(ana, env.DATA_DIR)).toEqual([site.id]);
  });
});
