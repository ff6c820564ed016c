import type { SessionEvent } from '@/lib/api/lesson-types';

class FakeWebSocket {
  onopen: (() => void) | null = null;
  onmessage: ((event: { data: string }) => void) | null = null;
  onclose: ((event: { code: number }) => void) | null = null;
  send = jest.fn();
  close = jest.fn();

  constructor(readonly url: string) {}

  emitEvents(...events: SessionEvent[]): void {
    for (const event of events) this.onmessage?.({ data: JSON.stringify(event) });
  }

  emitClose(code = 1006): void {
    this.onclose?.({ code });
  }
}

/** Replaces the global WebSocket, and returns the growing list of sockets that the app opens. */
export function stubWebSocket(): FakeWebSocket[] {
  const sockets: FakeWebSocket[] = [];
  class RecordedWebSocket extends FakeWebSocket {
    constructor(url: string) {
      super(url);
      sockets.push(this);
    }
  }
  Object.assign(globalThis, { WebSocket: RecordedWebSocket });
  return sockets;
}
