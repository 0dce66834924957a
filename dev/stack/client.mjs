/** A plain HTTP client of the API, for seeding and inspecting accounts from outside the app. */

const MAX_RECORDS_PER_PUT = 500;

/** Returns a header that names a random client address in the IPv6 documentation range. */
export function createClientAddressHeader() {
  const [firstGroup, secondGroup] = crypto.randomUUID().match(/\w{4}/g);
  return { 'X-Forwarded-For': `2001:db8:${firstGroup}:${secondGroup}::1` };
}

/** Each method resolves to the JSON body, or rejects with an error that has `status` and `code`. */
export function createClient(baseUrl, token) {
  const headers = {
    ...createClientAddressHeader(),
    ...(token && { Authorization: `Bearer ${token}` }),
  };

  async function sendRequest(method, path, body) {
    const response = await fetch(baseUrl + path, {
      method,
      headers: { ...headers, ...(body && { 'Content-Type': 'application/json' }) },
      body: JSON.stringify(body),
    });
    const text = await response.text();
    const result = text ? JSON.parse(text) : null;
    if (!response.ok) {
      const error = new Error(`${method} ${path} answered ${response.status}: ${text}`);
      throw Object.assign(error, { status: response.status, code: result?.code });
    }
    return result;
  }

  return {
    get: path => sendRequest('GET', path),
    post: (path, body) => sendRequest('POST', path, body),
    put: (path, body) => sendRequest('PUT', path, body),
    patch: (path, body) => sendRequest('PATCH', path, body),
    delete: path => sendRequest('DELETE', path),

    /** Writes any number of records to a synced collection, such as `/tasks`. */
    async putRecords(path, records) {
      for (let index = 0; index < records.length; index += MAX_RECORDS_PER_PUT) {
        const batch = records.slice(index, index + MAX_RECORDS_PER_PUT);
        const { rejected } = await sendRequest('PUT', path, { records: batch });
        if (rejected.length > 0) {
          throw new Error(`PUT ${path} rejected ${JSON.stringify(rejected)}`);
        }
      }
      return records;
    },

    /** Returns every record of a synced collection that is not deleted. */
    async listRecords(path) {
      let page = await sendRequest('GET', path);
      const records = [...page.records];
      while (page.hasMore) {
        page = await sendRequest('GET', `${path}?cursor=${page.cursor}`);
        records.push(...page.records);
      }
      return records.filter(record => !record.deleted);
    },
  };
}

/** Signs up an account and returns `{ email, password, token, user, api }`. */
export async function createAccount(
  apiUrl,
  {
    email = `user-${crypto.randomUUID().slice(0, 8)}@example.com`,
    password = 'test-password',
    timezone = Intl.DateTimeFormat().resolvedOptions().timeZone,
    hasConsent = true,
  } = {},
) {
  const session = await createClient(apiUrl).post('/auth/signup', { email, password, timezone });
  const api = createClient(apiUrl, session.token);
  const user = hasConsent ? await api.patch('/account', { aiConsent: true }) : session.user;
  return { email, password, token: session.token, user, api };
}
