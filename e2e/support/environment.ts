import { existsSync } from 'node:fs';
import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const PREVIEW_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
export const SERVER_BINARY = path.join(ROOT_DIRECTORY, 'server/bin/lintel-dev');

const CHROMIUM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** Returns CHROMIUM_PATH, or else the first Chromium on PATH, if that file exists. */
export function findChromium(): string | undefined {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(path.delimiter).flatMap((directory) =>
        CHROMIUM_NAMES.map((name) => path.join(directory, name)),
      );
  return candidates.find((candidate) => existsSync(candidate));
}
