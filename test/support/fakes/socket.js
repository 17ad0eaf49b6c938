import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';

/** A Socket.IO client with no transport. A test calls `emit` to deliver a server event. */
export class FakeSocket extends EventEmitter {
  id = undefined;
  connected = false;
  active = true;

  connect() {
    this.active = true;
    return this;
  }

  disconnect() {
    return Object.assign(this, { id: undefined, connected: false, active: false });
  }

  acceptHandshake() {
    Object.assign(this, { id: randomUUID(), connected: true });
    this.emit('connect');
  }

  refuseHandshake(message) {
    this.disconnect().emit('connect_error', new Error(message));
  }

  dropConnection(reason = 'transport close') {
    this.disconnect();
    this.active = reason !== 'io server disconnect';
    this.emit('disconnect', reason);
  }
}
