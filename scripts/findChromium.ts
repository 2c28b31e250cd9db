import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser'];

/** Returns the Chromium executable: `CHROMIUM_PATH` if it is set, else the first match on `PATH`. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  if (configuredPath) {
    if (!existsSync(configuredPath)) throw new Error(`CHROMIUM_PATH does not exist: ${configuredPath}`);
    return configuredPath;
  }

  const executablePath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)))
    .find((candidate) => existsSync(candidate));
  if (!executablePath) {
    throw new Error(
      `Neither ${EXECUTABLE_NAMES.join(' nor ')} is on PATH. Install Chromium or set CHROMIUM_PATH to its executable.`,
    );
  }
  return executablePath;
}
