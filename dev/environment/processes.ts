import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Server } from 'node:http';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 100;

export type StopService = () => Promise<void>;

function hasExited(child: ChildProcess): boolean {
  return child.exitCode !== null || child.signalCode !== null;
}

function createExitError(child: ChildProcess): Error {
  return new Error(
    `\`${child.spawnargs.join(' ')}\` exited with ${child.exitCode ?? child.signalCode}.`,
  );
}

export async function waitForSuccess(child: ChildProcess): Promise<void> {
  await once(child, 'close');
  if (child.exitCode !== 0) throw createExitError(child);
}

/** Resolves when `url` answers with a 2xx status. Rejects if `child` exits first. */
export async function waitUntilReady(child: ChildProcess, url: string): Promise<void> {
  await once(child, 'spawn');
  while (!hasExited(child)) {
    const response = await fetch(url).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw createExitError(child);
}

export async function stopProcess(child: ChildProcess): Promise<void> {
  if (hasExited(child)) return;
  child.kill();
  await once(child, 'exit');
}

/** Rejects if one of `ports` is taken, because a readiness check would then reach another process. */
export async function assertPortsAvailable(ports: number[]): Promise<void> {
  for (const port of ports) {
    const probe = createServer().listen(port);
    await once(probe, 'listening').catch((cause: unknown) => {
      throw new Error(`Port ${port} is in use. Stop the process that listens on it.`, { cause });
    });
    await once(probe.close(), 'close');
  }
}

export async function listenOnLoopback(server: Server, port: number): Promise<StopService> {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return async () => {
    server.close();
    server.closeAllConnections();
    await once(server, 'close');
  };
}
