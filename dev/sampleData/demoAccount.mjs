import { createAccount, createClient } from '../stack/client.mjs';
import { DEMO_LOGIN } from './demoLogin.mjs';
import { seedSampleWeek } from './week.mjs';

async function openDemoAccount(apiUrl) {
  try {
    return (await createAccount(apiUrl, { ...DEMO_LOGIN, hasConsent: false })).api;
  } catch (error) {
    if (error.code !== 'email_taken') {
      throw error;
    }
    const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const { token } = await createClient(apiUrl).post('/auth/login', { ...DEMO_LOGIN, timezone });
    return createClient(apiUrl, token);
  }
}

/** Creates the demo account and its sample week. An account that has tasks is left as it is. */
export async function prepareDemoAccount(apiUrl) {
  const api = await openDemoAccount(apiUrl);
  if ((await api.get('/tasks')).records.length === 0) {
    await seedSampleWeek(api);
  }
}
