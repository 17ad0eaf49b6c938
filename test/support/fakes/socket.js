import { EventEmitter } from 'node:events';

/** A Socket.IO client with no transport. A test calls `emit` to deliver a server event. */
export class FakeSocket extends EventEmitter {
  connected = false;
  active = true;
  io = new EventEmitter();

  connect() {
    return this;
  }

  disconnect() {
    this.connected = false;
    return this;
  }
}
