import { EventEmitter } from 'node:events';

/** The part of a Socket.IO client that the app uses. It connects at once. */
export class FakeSocket {
  connected = false;
  active = true;
  /** The server's clock, when it should differ from the phone's. */
  serverTime: Date | null = null;
  readonly sentMessages: { name: string; payload: unknown }[] = [];
  /** By socket event name, returns the acknowledgement. */
  readonly acknowledgements: Record<string, (payload: never) => unknown> = {
    join: () => ({ ok: true, serverTime: (this.serverTime ?? new Date()).toISOString() }),
  };
  private readonly incoming = new EventEmitter().setMaxListeners(0);

  /** Delivers a message from the server. */
  receive(name: string, payload?: unknown) {
    this.incoming.emit(name, payload);
  }

  on(name: string, listener: (payload: unknown) => void) {
    this.incoming.on(name, listener);
  }

  off(name: string, listener: (payload: unknown) => void) {
    this.incoming.off(name, listener);
  }

  connect() {
    this.connected = true;
    this.receive('connect');
  }

  disconnect() {
    this.connected = false;
    this.receive('disconnect');
  }

  emit(name: string, payload: unknown) {
    this.sentMessages.push({ name, payload });
  }

  timeout() {
    return this;
  }

  async emitWithAck(name: string, payload: unknown) {
    this.emit(name, payload);
    const acknowledge = this.acknowledgements[name];
    if (!acknowledge) throw new Error(`FakeSocket has no acknowledgement for "${name}"`);
    return acknowledge(payload as never);
  }
}
