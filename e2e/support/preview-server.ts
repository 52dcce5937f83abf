import { once } from 'node:events';
import { createReadStream, statSync } from 'node:fs';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { PREVIEW_DIRECTORY } from './environment';

/** Returns the exported file for `url`. A route's URL gets index.html. */
export function resolvePreviewFile(url: string): string {
  const file = path.join(PREVIEW_DIRECTORY, new URL(url, 'http://localhost').pathname);
  const isFile = statSync(file, { throwIfNoEntry: false })?.isFile();
  return isFile ? file : path.join(PREVIEW_DIRECTORY, 'index.html');
}

export async function startPreviewServer() {
  const server = createServer((request, response) => {
    createReadStream(resolvePreviewFile(request.url ?? '/')).pipe(response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    stop: () => void server.close(),
  };
}
