// Starts the server's dev entry, the browser preview and Expo for phones. Any exit stops all three.
import { spawn, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import { createInterface } from 'node:readline';

const { SERVER_PORT = '8080', EXPO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');
const SERVER_BINARY = 'bin/lintel-dev';
const LOOPBACK_ADDRESS = '127.0.0.1';
const VIRTUAL_INTERFACE_PATTERN = /^(br-|bridge|docker|tailscale|u?tun|vbox|veth|virbr|vmnet|wg)/i;

const host = process.env.DEV_HOST ?? findLanAddress() ?? LOOPBACK_ADDRESS;
const isLoopbackOnly = host === LOOPBACK_ADDRESS;
const children = [];

function findLanAddress() {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses]) => (VIRTUAL_INTERFACE_PATTERN.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

function stopChildren() {
  for (const child of children) child.kill();
}

function startChild(command, commandArguments, { env, ...options }) {
  const child = spawn(command, commandArguments, { ...options, env: { ...env, ...process.env } });
  child.on('exit', (exitCode) => {
    process.exitCode ??= exitCode ?? 1;
    stopChildren();
  });
  children.push(child);
  return child;
}

function buildServer() {
  const build = spawnSync('go', ['-C', 'server', 'build', '-o', SERVER_BINARY, './dev'], {
    stdio: 'inherit',
  });
  if (build.error) console.error('cannot run go: install Go and add it to PATH');
  if (build.status !== 0) process.exit(1);
}

function startExpo() {
  const env = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  startChild(process.execPath, [EXPO_CLI, 'start', '--port', PREVIEW_PORT, '--localhost'], {
    cwd: 'dev',
    stdio: ['ignore', 'ignore', 'inherit'],
    // The web reports' SameSite cookie reaches their iframe only under the preview's host name.
    env: { ...env, EXPO_PUBLIC_SERVER_URL: `http://localhost:${SERVER_PORT}` },
  });
  console.log(`Browser preview: http://localhost:${PREVIEW_PORT} (test logins: dev/README.md)`);
  console.log(`Phone, in Expo Go: exp://${host}:${EXPO_PORT}`);
  const hostFlag = isLoopbackOnly ? '--localhost' : '--lan';
  // Expo draws its QR code only when it has the terminal.
  startChild(process.execPath, [EXPO_CLI, 'start', '--port', EXPO_PORT, hostFlag], {
    stdio: 'inherit',
    env: {
      ...env,
      EXPO_PUBLIC_SERVER_URL: `http://${host}:${SERVER_PORT}`,
      REACT_NATIVE_PACKAGER_HOSTNAME: host,
    },
  });
}

buildServer();

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.on(signal, () => {
    process.exitCode ??= 0;
    stopChildren();
  });
}

const server = startChild(
  `server/${SERVER_BINARY}`,
  [`-listen=${isLoopbackOnly ? host : ''}:${SERVER_PORT}`, ...process.argv.slice(2)],
  { stdio: ['ignore', 'pipe', 'inherit'], env: { PUBLIC_URL: `http://${host}:${SERVER_PORT}` } },
);
createInterface(server.stdout).on('line', (line) => {
  console.log(line);
  if (line.startsWith('Lintel dev server is listening')) startExpo();
});
