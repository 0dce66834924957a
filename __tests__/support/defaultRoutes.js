import { HttpError } from './HttpError';

const COLLECTION_PATHS = {
  tasks: '/tasks',
  habits: '/habits',
  habitChecks: '/habit-checks',
  focusSessions: '/focus-sessions',
  plans: '/plans',
};

function addAuthRoutes(server) {
  const findAccount = email => server.accounts.find(({ user }) => user.email === email);
  const createAccount = (user, password) =>
    server.addAccount({ user: { ...user, aiConsentAt: null }, password });

  server.route('POST /auth/signup', ({ body: { email, password, timezone } }) => {
    if (findAccount(email)) {
      throw new HttpError(409, 'email_taken');
    }
    return server.startSession(createAccount({ email, timezone }, password));
  });
  server.route('POST /auth/login', ({ body: { email, password } }) => {
    if (findAccount(email)?.password !== password) {
      throw new HttpError(401, 'invalid_credentials');
    }
    return server.startSession(findAccount(email));
  });
  server.route('POST /auth/platform', ({ body: { timezone } }) =>
    server.startSession(createAccount({ email: null, authProvider: 'platform', timezone })),
  );
  server.route('POST /auth/logout', ({ account, token }) => {
    account?.tokens.delete(token);
  });
}

function addAccountRoutes(server) {
  server.route('GET /account', ({ account }) => account.user);
  server.route('PATCH /account', ({ account, body: { aiConsent, ...changes } }) => {
    const consent = { aiConsentAt: aiConsent ? server.getTime() : null };
    account.updateUser({ ...changes, ...(aiConsent === undefined ? {} : consent) });
    return account.user;
  });
  server.route('DELETE /account', ({ account }) => {
    server.accounts = server.accounts.filter(other => other !== account);
    account.endSessions();
  });
  server.route('GET /usage', ({ account }) => account.usage);
  server.route('GET /feed', ({ account }) => ({ url: account.feedUrl }));
}

function addSyncRoutes(server) {
  for (const [collection, path] of Object.entries(COLLECTION_PATHS)) {
    server.route(`GET ${path}`, ({ account, query }) => ({
      ...account.pullRecords(collection, query.cursor ?? 0),
      serverTime: server.getTime(),
    }));
    server.route(`PUT ${path}`, ({ account, body }) => ({
      ...account.pushRecords(collection, body.records),
      serverTime: server.getTime(),
    }));
  }
}

export function addDefaultRoutes(server) {
  addAuthRoutes(server);
  addAccountRoutes(server);
  addSyncRoutes(server);
}
