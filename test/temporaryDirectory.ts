import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** Gives each test of the calling file an empty directory. Returns a function that resolves a path inside it. */
export function setUpTemporaryDirectory() {
  let directory = '';
  beforeEach(() => {
    directory = mkdtempSync(path.join(tmpdir(), 'tabbyweight-'));
  });
  afterEach(() => rmSync(directory, { recursive: true }));
  return (fileName = '') => path.join(directory, fileName);
}
