/** Thrown by a FakeServer route to answer with the API's error envelope. */
export class HttpError extends Error {
  constructor(status, code, message = code) {
    super(message);
    this.status = status;
    this.code = code;
  }
}
