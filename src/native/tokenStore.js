import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const service = 'app.voicedo.planner.session';

/** @type {import('../adapters/device').TokenStore} */
export const tokenStore = {
  async getToken() {
    const credentials = await getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },
  async setToken(token) {
    // Readable while the phone is locked, for Siri, and never restored to another device.
    const accessible = ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY;
    await setGenericPassword('session', token, { service, accessible });
  },
  async clearToken() {
    await resetGenericPassword({ service });
  },
};
