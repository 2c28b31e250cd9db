import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { dependencies } from '../package.json';

/** Joins hard-wrapped lines, so that the notice reflows on a phone. */
function readNotice(filePath: string): string {
  return readFileSync(filePath, 'utf8')
    .trim()
    .split(/\s*\n\s*\n\s*/)
    .map((paragraph) => paragraph.replace(/\s+/g, ' '))
    .join('\n\n');
}

/** Returns the license of each production dependency, from its installed files. */
export function collectLicenses() {
  return Object.keys(dependencies).map((name) => {
    const directory = path.join('node_modules', name);
    const { license, homepage } = JSON.parse(readFileSync(path.join(directory, 'package.json'), 'utf8'));
    const notices = readdirSync(directory)
      .filter((fileName) => fileName.startsWith('LICENSE'))
      .sort()
      .map((fileName) => readNotice(path.join(directory, fileName)));
    return {
      name,
      licenseName: license,
      licenseNotice: notices.join('\n\n') || `${license} License: ${homepage}`,
    };
  });
}
