import { closeSync, fsyncSync, openSync, readdirSync } from 'node:fs';
import { join } from 'node:path';

/** Windows cannot sync a folder, and has no need to. */
export const CAN_SYNC_FOLDERS = process.platform !== 'win32';

function syncPath(path, flags) {
  const descriptor = openSync(path, flags);
  try {
    fsyncSync(descriptor);
  } finally {
    closeSync(descriptor);
  }
}

/** Puts a folder's list of names on the disk. */
export function syncFolder(folder) {
  if (CAN_SYNC_FOLDERS) {
    syncPath(folder, 'r');
  }
}

export function syncTree(folder) {
  for (const entry of readdirSync(folder, { withFileTypes: true })) {
    const path = join(folder, entry.name);
    if (entry.isDirectory()) {
      syncTree(path);
    } else {
      syncPath(path, 'r+');
    }
  }
  syncFolder(folder);
}
