const ABNORMAL_CLOSE_CODE = 1006;
const SESSION_ENDED_CLOSE_CODE = 4401;

/** The client's end of a WebSocket to FakeServer. Events arrive in microtasks. */
export class FakeSocket {
  #server;
  #account = null;

  constructor(server) {
    this.#server = server;
    if (server.isReachable) {
      this.#emit('onopen');
    } else {
      this.drop();
    }
  }

  send(text) {
    this.#account = this.#server.findAccountByToken(JSON.parse(text).token);
    if (this.#account) {
      this.#account.sockets.add(this);
      this.receive({ type: 'ready' });
    } else {
      this.endSession();
    }
  }

  close() {
    this.#account?.sockets.delete(this);
  }

  receive(message) {
    this.#emit('onmessage', { data: JSON.stringify(message) });
  }

  /** Closes the connection from the server's end. */
  drop(code = ABNORMAL_CLOSE_CODE) {
    this.close();
    this.#emit('onclose', { code });
  }

  endSession() {
    this.drop(SESSION_ENDED_CLOSE_CODE);
  }

  #emit(handlerName, event) {
    Promise.resolve().then(() => this[handlerName]?.(event));
  }
}
