/** Replaces the global `WebSocket`. A socket stays in the connecting state until a test acts as the server. */
export class FakeSocket {
  static instances: FakeSocket[] = [];

  sentMessages: unknown[] = [];
  isClosed = false;
  onopen;
  onmessage;
  onclose;

  constructor(readonly url: string) {
    FakeSocket.instances.push(this);
  }

  static getLatest() {
    return FakeSocket.instances[FakeSocket.instances.length - 1];
  }

  send(text: string) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.isClosed = true;
  }

  acceptConnection() {
    this.onopen?.();
    this.receiveMessage({ type: 'ready' });
  }

  receiveMessage(message: object) {
    this.onmessage?.({ data: JSON.stringify(message) });
  }

  receiveClose(code = 1006) {
    this.onclose?.({ code });
  }
}

beforeEach(() => {
  FakeSocket.instances = [];
  Object.assign(globalThis, { WebSocket: FakeSocket });
});
