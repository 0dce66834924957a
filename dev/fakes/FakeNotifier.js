import { Emitter } from './Emitter';

const MAX_ALERT_COUNTS = { ios: 64, android: 450 };

/** @implements {import('../../src/adapters/schedule').Notifier} */
export class FakeNotifier {
  #state;
  #clock;
  #permissions;
  #presses = new Emitter();

  constructor(state, clock, permissions) {
    this.#state = state;
    this.#clock = clock;
    this.#permissions = permissions;
    this.maxAlertCount = MAX_ALERT_COUNTS[state.get().platform];
  }

  subscribeToPress = this.#presses.subscribe;

  /** Gives each call its own osId, so that scheduling an alert twice shows as a duplicate. */
  schedule = async alert => {
    const { pendingAlerts, scheduleCount, isNotifierRefusing } = this.#state.get();
    if (isNotifierRefusing || pendingAlerts.length >= this.maxAlertCount) {
      throw new Error(`The OS refused alert ${alert.id}; ${pendingAlerts.length} are pending`);
    }
    if (Date.parse(alert.fireAt) <= this.#clock.now()) {
      throw new Error(`fireAt (${alert.fireAt}) of alert ${alert.id} is in the past`);
    }
    const osId = `os-alert-${scheduleCount + 1}`;
    this.#state.update({
      pendingAlerts: [...pendingAlerts, { ...alert, osId }],
      scheduleCount: scheduleCount + 1,
    });
    return osId;
  };

  cancel = async osId => this.#state.removeWhere('pendingAlerts', alert => alert.osId === osId);

  permission = async () => ({
    notifications: await this.#permissions.getStatus('notifications'),
    alarms: await this.#permissions.getStatus('alarms'),
    exactAlarms: await this.#permissions.getStatus('exactAlarms'),
    fullScreen: await this.#permissions.getStatus('fullScreen'),
  });

  listOsIds = async () => this.listAlerts().map(alert => alert.osId);

  showNotification = async notification => this.#deliver(notification);

  dismissNotifications = async () => this.#state.update({ notifications: [] });

  getInitialUrl = async () => this.#state.get().initialUrl;

  /** Returns the pending alerts with their osId, soonest first. */
  listAlerts = () =>
    [...this.#state.get().pendingAlerts].sort(
      (left, right) => Date.parse(left.fireAt) - Date.parse(right.fireAt),
    );

  /** Returns the delivered notifications, oldest first. */
  listNotifications = () => this.#state.get().notifications;

  getRingingAlarm = () => this.#state.get().ringingAlarm;

  /** Rings or delivers a pending alert, whatever the time is. */
  fire = osId => {
    const alert = this.listAlerts().find(pendingAlert => pendingAlert.osId === osId);
    if (!alert) {
      throw new Error(`No pending alert has osId ${osId}`);
    }
    this.#state.removeWhere('pendingAlerts', pendingAlert => pendingAlert === alert);
    if (alert.kind === 'alarm') {
      this.#state.update({ ringingAlarm: alert });
    } else {
      this.#deliver(alert);
    }
  };

  fireDueAlerts = () =>
    this.listAlerts()
      .filter(alert => Date.parse(alert.fireAt) <= this.#clock.now())
      .forEach(alert => this.fire(alert.osId));

  stopAlarm = () => this.#state.update({ ringingAlarm: null });

  /** Presses the notification that opens url. */
  press = url => {
    this.#state.removeWhere('notifications', notification => notification.url === url);
    this.#state.update({ isForeground: true });
    this.#presses.emit(url);
  };

  setRefusing = isNotifierRefusing => this.#state.update({ isNotifierRefusing });

  #deliver = notification => {
    this.#state.removeWhere('notifications', delivered => delivered.id === notification.id);
    this.#state.append('notifications', notification);
  };
}
