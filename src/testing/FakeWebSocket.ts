import type { Schemas } from '@/api/types';

/** Replaces the global `WebSocket`, and lets a test act as the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = [];

  readonly sentMessages: unknown[] = [];
  isClosed = false;
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this);
  }

  static install(): void {
    FakeWebSocket.instances = [];
    Object.assign(globalThis, { WebSocket: FakeWebSocket });
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1);
    if (!socket) {
      throw new Error('No WebSocket was created since FakeWebSocket.install');
    }
    return socket;
  }

  send(message: string): void {
    this.sentMessages.push(JSON.parse(message));
  }

  close(code = 1006): void {
    this.isClosed = true;
    this.onclose?.({ code });
  }

  receiveMessage(message: Schemas['EventMessage']): void {
    this.onmessage?.({ data: JSON.stringify(message) });
  }
}
