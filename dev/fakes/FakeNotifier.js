import { canRingAlarms } from '../../src/domain/alertProblems';
import { Emitter } from './Emitter';

const MAX_ALERT_COUNTS = { ios: 64, android: 450 };

/** @implements {import('../../src/adapters/schedule').Notifier} */
export class FakeNotifier {
  #state;
  #clock;
  #permissions;
  #presses = new Emitter();
  #maxAlarmCount = Infinity;

  constructor(state, clock, permissions) {
    this.#state = state;
    this.#clock = clock;
    this.#permissions = permissions;
    this.maxAlertCount = MAX_ALERT_COUNTS[state.get().platform];
  }

  subscribeToPress = this.#presses.subscribe;

  /** Only an iOS alarm gets a new osId each time; any other osId derives from alert.id. */
  schedule = async alert => {
    const isAlarm = alert.kind === 'alarm';
    const permission = await this.permission();
    const { platform, pendingAlerts, scheduleCount, isNotifierRefusing } = this.#state.get();
    const hasNewId = isAlarm && platform === 'ios';
    const osId = `${isAlarm ? 'alarm' : 'notification'}:${hasNewId ? scheduleCount : alert.id}`;
    const otherAlerts = pendingAlerts.filter(pendingAlert => pendingAlert.osId !== osId);
    if (Date.parse(alert.fireAt) <= this.#clock.now()) {
      throw new Error(`fireAt (${alert.fireAt}) of alert ${alert.id} is in the past`);
    }
    const alarmCount = otherAlerts.filter(({ kind }) => kind === 'alarm').length;
    if (isAlarm && (!canRingAlarms(permission) || alarmCount >= this.#maxAlarmCount)) {
      throw new Error(`The OS refused alarm ${alert.id}; ${alarmCount} are pending`);
    }
    if (isNotifierRefusing || otherAlerts.length >= this.maxAlertCount) {
      throw new Error(`The OS refused alert ${alert.id}; ${otherAlerts.length} are pending`);
    }
    this.#state.update({
      pendingAlerts: [...otherAlerts, { ...alert, osId }],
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

  listOsIds = async () => this.#state.get().pendingAlerts.map(alert => alert.osId);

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

  /** Rings or delivers a pending alert, whatever the time is, if the permissions allow it. */
  fire = osId => {
    const alert = this.listAlerts().find(pendingAlert => pendingAlert.osId === osId);
    if (!alert) {
      throw new Error(`No pending alert has osId ${osId}`);
    }
    this.#state.removeWhere('pendingAlerts', pendingAlert => pendingAlert === alert);
    if (alert.kind !== 'alarm') {
      this.#deliver(alert);
    } else if (this.#state.get().platform === 'ios' || this.#canNotify()) {
      this.#state.update({ ringingAlarm: alert });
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

  /** Stands in for AlarmKit's own limit on pending alarms. */
  setMaxAlarmCount = maxAlarmCount => {
    this.#maxAlarmCount = maxAlarmCount;
  };

  #canNotify = () => (this.#state.get().permissions.notifications ?? 'granted') === 'granted';

  #deliver = notification => {
    if (this.#canNotify()) {
      this.#state.removeWhere('notifications', delivered => delivered.id === notification.id);
      this.#state.append('notifications', notification);
    }
  };
}
