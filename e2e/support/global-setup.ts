import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { startDevServer } from './dev-server';
import { findChromium, ROOT_DIRECTORY, SERVER_BINARY } from './environment';
import { startPreviewServer } from './preview-server';

const runCommand = promisify(execFile);

function buildServer() {
  return runCommand('go', ['build', '-o', SERVER_BINARY, './dev'], {
    cwd: path.join(ROOT_DIRECTORY, 'server'),
  });
}

function exportPreview() {
  const expoArguments = ['export', '--platform', 'web', '--no-minify'];
  return runCommand(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}

/** E2E_SKIP_BUILD is `preview`, `server` or `all`, to reuse that part of the previous build. */
function shouldBuild(part: 'preview' | 'server'): boolean {
  return ![part, 'all'].includes(process.env.E2E_SKIP_BUILD ?? '');
}

function exitWithMessage(message: string): never {
  console.error(message);
  process.exit(1);
}

export default async function setUpSuite() {
  if (!findChromium()) exitWithMessage('cannot find Chromium: install it, or set CHROMIUM_PATH');
  await Promise.all([
    shouldBuild('server') && buildServer(),
    shouldBuild('preview') && exportPreview(),
  ]);
  // A missing database is reported here once, rather than by every test.
  const server = await startDevServer().catch((error: Error) => exitWithMessage(error.message));
  await server.stop();

  const preview = await startPreviewServer();
  process.env.PREVIEW_URL = preview.url;
  return preview.stop;
}
