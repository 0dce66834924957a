/** The permissions that exist on each platform. */
export const PLATFORM_PERMISSIONS = {
  ios: ['microphone', 'calendar', 'notifications', 'alarms'],
  android: ['microphone', 'calendar', 'notifications', 'exactAlarms', 'fullScreen'],
};

/** @implements {import('../../src/adapters/device').Permissions} */
export class FakePermissions {
  #state;
  requestedNames = [];
  openedSettingsNames = [];

  constructor(state) {
    this.#state = state;
  }

  getStatus = async name => {
    const { platform, permissions } = this.#state.get();
    return PLATFORM_PERMISSIONS[platform].includes(name)
      ? permissions[name] ?? 'granted'
      : 'unavailable';
  };

  request = async name => {
    this.requestedNames.push(name);
    if ((await this.getStatus(name)) === 'undetermined') {
      this.setStatus(name, this.#state.get().promptAnswer);
    }
    return this.getStatus(name);
  };

  openSettings = async name => {
    this.openedSettingsNames.push(name);
  };

  setStatus = (name, status) =>
    this.#state.update({ permissions: { ...this.#state.get().permissions, [name]: status } });

  /** Sets the status that request() gives an undetermined permission. */
  setPromptAnswer = promptAnswer => this.#state.update({ promptAnswer });
}
