/** A fake Sign in with Apple and Google sign-in, with a control route that issues credentials. */
import { createHash, randomUUID } from 'node:crypto';
import { exportJWK, generateKeyPair, SignJWT } from 'jose';
import { BUNDLE_ID, generateClientKey } from './clientKey.mjs';
import { HttpError, requireOneOf, startJsonService } from './jsonService.mjs';

const APPLE_TEAM_ID = 'fake-team';
const PROVIDER_CLAIMS = {
  apple: { iss: 'https://appleid.apple.com', aud: BUNDLE_ID },
  google: { iss: 'https://accounts.google.com', aud: 'fake-client.apps.googleusercontent.com' },
};

function computeSha256(text) {
  return createHash('sha256').update(text).digest('hex');
}

async function createTokenIssuer() {
  const { privateKey, publicKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: randomUUID() };
  return {
    keySet: { keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }] },
    issueToken: (provider, { subject, email }, extraClaims) =>
      new SignJWT({ ...PROVIDER_CLAIMS[provider], email, email_verified: true, ...extraClaims })
        .setProtectedHeader(header)
        .setSubject(subject)
        .setIssuedAt()
        .setExpirationTime('10m')
        .sign(privateKey),
  };
}

async function createAppleProvider(issuer) {
  const clientKey = await generateClientKey('ES256', 400);
  const identityByCode = new Map();

  function authenticateClient(form) {
    const audience = PROVIDER_CLAIMS.apple.iss;
    const options = { issuer: APPLE_TEAM_ID, subject: form.get('client_id'), audience };
    return clientKey.verifyJwt(form.get('client_secret'), options);
  }

  async function issueCredential(identity) {
    const nonce = randomUUID();
    const authorizationCode = randomUUID();
    identityByCode.set(authorizationCode, identity);
    const nonceClaim = { nonce: computeSha256(nonce) };
    const identityToken = await issuer.issueToken('apple', identity, nonceClaim);
    return { provider: 'apple', identityToken, nonce, authorizationCode };
  }

  async function exchangeCode(request) {
    const form = await request.formData();
    await authenticateClient(form);
    const identity = identityByCode.get(form.get('code'));
    if (!identityByCode.delete(form.get('code'))) {
      throw new HttpError(400, { error: 'invalid_grant' });
    }
    const identityToken = await issuer.issueToken('apple', identity);
    return { body: { refresh_token: randomUUID(), id_token: identityToken } };
  }

  /** Like Apple, answers 200 for an unknown token too. */
  async function revokeToken(request) {
    await authenticateClient(await request.formData());
    return { status: 200 };
  }

  const routes = {
    'POST /auth/token': exchangeCode,
    'POST /auth/revoke': revokeToken,
  };
  return { privateKeyPem: clientKey.privateKeyPem, issueCredential, routes };
}

export async function startIdentityService() {
  const issuer = await createTokenIssuer();
  const apple = await createAppleProvider(issuer);

  /** The default subject is derived from the address, so an account survives a restart. */
  async function issueCredential({ provider, email = `${provider}-user@example.com`, subject }) {
    requireOneOf('provider', provider, Object.keys(PROVIDER_CLAIMS));
    const identity = { subject: subject ?? computeSha256(email), email };
    return provider === 'apple'
      ? apple.issueCredential(identity)
      : { provider, identityToken: await issuer.issueToken(provider, identity) };
  }

  const { baseUrl, stop } = await startJsonService({
    ...apple.routes,
    'GET /auth/keys': () => ({ body: issuer.keySet }),
    'POST /credentials': async request => ({ body: await issueCredential(await request.json()) }),
  });

  const environment = {
    APPLE_SIGN_IN_PRIVATE_KEY: apple.privateKeyPem,
    APPLE_SIGN_IN_KEY_ID: 'fake-key',
    APPLE_TEAM_ID,
    APPLE_SIGN_IN_BASE_URL: baseUrl,
    GOOGLE_CLIENT_ID: PROVIDER_CLAIMS.google.aud,
    GOOGLE_JWKS_URL: `${baseUrl}/auth/keys`,
  };
  return { environment, controlUrl: baseUrl, stop };
}
