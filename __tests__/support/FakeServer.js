import { AxiosError } from 'axios';
import { addDefaultRoutes } from './defaultRoutes';
import { FakeAccount } from './FakeAccount';
import { FakeSocket } from './FakeSocket';
import { HttpError } from './HttpError';

function rejectOnAbort(promise, signal) {
  return new Promise((resolve, reject) => {
    const handleAbort = () => reject(new AxiosError('canceled', 'ERR_CANCELED'));
    signal?.addEventListener('abort', handleAbort);
    promise.then(resolve, reject).finally(() => signal?.removeEventListener('abort', handleAbort));
  });
}

/** An in-memory stand-in of the API. It validates no input. */
export class FakeServer {
  accounts = [];
  isReachable = true;
  transport = {
    httpAdapter: config => rejectOnAbort(this.#respond(config), config.signal),
    createSocket: () => new FakeSocket(this),
  };
  #clock;
  #requests = [];
  #routes = [];
  #sessionCount = 0;

  constructor(clock) {
    this.#clock = clock;
    addDefaultRoutes(this);
  }

  getTime() {
    return new Date(this.#clock.now()).toISOString();
  }

  addAccount(options) {
    const account = new FakeAccount(options);
    this.accounts.push(account);
    return account;
  }

  startSession(account) {
    this.#sessionCount += 1;
    const token = `token-${this.#sessionCount}`;
    account.tokens.add(token);
    return { token, user: account.user };
  }

  findAccountByToken(token) {
    return this.accounts.find(account => account.tokens.has(token));
  }

  setReachable(isReachable) {
    this.isReachable = isReachable;
    if (!isReachable) {
      this.accounts.forEach(account => account.sockets.forEach(socket => socket.drop()));
    }
  }

  /**
   * Adds a route such as `GET /captures/:id` ahead of the existing ones, and returns the function
   * that removes it. handler gets `{ account, params, query, body, callNext }` and returns the body
   * or throws an HttpError; `callNext()` runs the route that this one hides.
   */
  route(pattern, handler) {
    const route = {
      expression: new RegExp(`^${pattern.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
      handler,
    };
    this.#routes = [route, ...this.#routes];
    return () => {
      this.#routes = this.#routes.filter(other => other !== route);
    };
  }

  /** Returns the `{ query, body }` of each request named like `PUT /tasks`, oldest first. */
  listRequests(name) {
    return this.#requests.filter(request => request.name === name);
  }

  #runRoutes(routes, request) {
    const [route, ...otherRoutes] = routes;
    if (!route) {
      throw new HttpError(404, 'not_found', `FakeServer has no route for ${request.name}`);
    }
    const params = { ...route.expression.exec(request.name).groups };
    const callNext = () => this.#runRoutes(otherRoutes, request);
    return route.handler({ ...request, params, callNext });
  }

  async #respond(config) {
    if (!this.isReachable) {
      throw new AxiosError('Network Error', 'ERR_NETWORK');
    }
    const token = config.headers.get('Authorization')?.replace('Bearer ', '');
    const request = {
      name: `${config.method.toUpperCase()} ${config.url}`,
      query: config.params ?? {},
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
      account: this.findAccountByToken(token),
      token,
    };
    this.#requests.push(request);
    try {
      if (!request.account && !config.url.startsWith('/auth/')) {
        throw new HttpError(401, 'unauthorized');
      }
      const routes = this.#routes.filter(({ expression }) => expression.test(request.name));
      const body = await this.#runRoutes(routes, request);
      return { status: body ? 200 : 204, data: JSON.stringify(body), headers: {}, config };
    } catch (error) {
      if (!(error instanceof HttpError)) {
        throw error;
      }
      const { status, code, message } = error;
      const response = { status, data: { code, message }, headers: {}, config };
      throw new AxiosError(message, 'ERR_BAD_RESPONSE', config, null, response);
    }
  }
}
