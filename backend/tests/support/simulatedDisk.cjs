// Loaded into a server's every process and thread. It keeps in SIMULATED_DISK only what has been
// synced, which is all that a power cut is sure to leave, and fails every write while a file named
// `full` is there.
const fs = require('node:fs');
const { syncBuiltinESMExports } = require('node:module');
const { join } = require('node:path');

const { SIMULATED_DISK: disk, DATA_DIR: dataDir } = process.env;
const { openSync, writeSync } = fs;
const pathsByDescriptor = new Map();

/** Survives a rename, as a file's contents do. */
function identityOf(path) {
  const { ino, birthtimeNs } = fs.statSync(path, { bigint: true });
  return `${ino}-${birthtimeNs}`;
}

function listingOf(folder) {
  const entries = fs.readdirSync(folder, { withFileTypes: true });
  return entries.map(entry => ({
    name: entry.name,
    identity: identityOf(join(folder, entry.name)),
    isFolder: entry.isDirectory(),
  }));
}

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  pathsByDescriptor.set(descriptor, String(path));
  return descriptor;
};

fs.fsyncSync = descriptor => {
  const path = pathsByDescriptor.get(descriptor);
  const draft = join(disk, 'draft');
  if (fs.statSync(path).isDirectory()) {
    fs.writeFileSync(draft, JSON.stringify(listingOf(path)));
  } else {
    fs.copyFileSync(path, draft);
  }
  fs.renameSync(draft, join(disk, path === dataDir ? 'root' : identityOf(path)));
};

fs.writeSync = (descriptor, ...rest) => {
  const isData = pathsByDescriptor.get(descriptor)?.startsWith(dataDir);
  if (isData && fs.existsSync(join(disk, 'full'))) {
    throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
  }
  return writeSync(descriptor, ...rest);
};

syncBuiltinESMExports();
