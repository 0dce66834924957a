/** Fakes of the interfaces in src/adapters/device.js that only hold a value or record calls. */

class StateBackedFake {
  constructor(state) {
    this.state = state;
  }
}

export class FakeDevice extends StateBackedFake {
  platform = this.state.get().platform;
  getLocale = () => this.state.get().locale;
  uses24HourClock = () => this.state.get().uses24HourClock;
}

export class FakeLifecycle extends StateBackedFake {
  isForeground = () => this.state.get().isForeground;
  subscribe = listener => this.state.subscribeToKey('isForeground', listener);
  setForeground = isForeground => this.state.update({ isForeground });
}

export class FakeNetworkStatus extends StateBackedFake {
  isOnline = () => this.state.get().isOnline;
  subscribe = listener => this.state.subscribeToKey('isOnline', listener);
  setOnline = isOnline => this.state.update({ isOnline });
}

export class FakeTokenStore extends StateBackedFake {
  getToken = async () => this.state.get().token;
  setToken = async token => this.state.update({ token });
  clearToken = async () => this.state.update({ token: null });
}

export class FakeSharing extends StateBackedFake {
  shareJsonFile = async file => this.state.update({ sharedFile: file });
  copyText = text => this.state.update({ copiedText: text });
  openUrl = async url => this.state.update({ openedUrl: url });
  getSharedFile = () => this.state.get().sharedFile;
  getCopiedText = () => this.state.get().copiedText;
  getOpenedUrl = () => this.state.get().openedUrl;
}

export class FakeBackgroundTask {
  activeCount = 0;

  run = async work => {
    this.activeCount += 1;
    try {
      await work();
    } finally {
      this.activeCount -= 1;
    }
  };
}

export class FakeKeepAwake {
  isEnabled = false;

  setEnabled = isEnabled => {
    this.isEnabled = isEnabled;
  };
}

export class FakeHaptics {
  tickCount = 0;

  playTick = () => {
    this.tickCount += 1;
  };
}
