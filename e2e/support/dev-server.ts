import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import { ApiCaller } from './api-caller';
import { SERVER_BINARY } from './environment';

/** The server's dev entry on its own temporary database. It calls the API without a token. */
export class DevServer extends ApiCaller {
  private clockOffsetMs = 0;

  constructor(
    serverUrl: string,
    private readonly child: ChildProcess,
  ) {
    super(serverUrl);
  }

  /** The clock keeps running from `timestamp`, and the jobs that are then due have run. */
  async setTime(timestamp: string): Promise<void> {
    // Timed before the request: the server sets its clock first, and answers only after the jobs.
    this.clockOffsetMs = Date.parse(timestamp) - Date.now();
    await this.put('/dev/clock', { now: timestamp });
  }

  getTime(): Date {
    return new Date(Date.now() + this.clockOffsetMs);
  }

  async stop(): Promise<void> {
    if (this.child.kill('SIGTERM')) await once(this.child, 'exit');
  }
}

export function startDevServer(flags = ['-seed=false']): Promise<DevServer> {
  const child = spawn(SERVER_BINARY, [
    '-listen=127.0.0.1:0',
    '-temporary-database',
    '-simulate=false',
    ...flags,
  ]);
  let errorOutput = '';
  child.stderr.on('data', (chunk) => (errorOutput += chunk));

  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('close', () => reject(new Error(errorOutput.trim())));
    createInterface(child.stdout).on('line', (line) => {
      const serverUrl = /is listening on (\S+)/.exec(line)?.[1];
      if (!serverUrl) return;
      child.stderr.pipe(process.stderr);
      resolve(new DevServer(serverUrl, child));
    });
  });
}
