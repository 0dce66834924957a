/**
 * @typedef {object} AlertProblem
 * @property {string} message
 * @property {boolean} isSevere Whether an alert is lost, late or silent because of it.
 * @property {import('../adapters/device').PermissionName} [permissionName] The permission that fixes it.
 */

const FALLBACK_NOTE = "a time-sensitive notification instead, which won't sound in silent mode.";

/** @type {Record<string, AlertProblem>} */
export const ALERT_PROBLEMS = {
  notificationsOff: {
    message: "Notifications are off, so reminders won't reach you.",
    isSevere: true,
    permissionName: 'notifications',
  },
  notificationsOffBesideAlarms: {
    message: "Notifications are off. Alarms ring, but you won't be told if one can't be set.",
    isSevere: false,
    permissionName: 'notifications',
  },
  alarmsOff: {
    message: `Alarms are off. You'll get ${FALLBACK_NOTE}`,
    isSevere: true,
    permissionName: 'alarms',
  },
  alarmsOffWithoutFallback: {
    message: "Alarms are off, so they can't ring.",
    isSevere: true,
    permissionName: 'alarms',
  },
  alarmsUnsupported: {
    message: `Alarms need iOS 26. You'll get ${FALLBACK_NOTE}`,
    isSevere: false,
  },
  exactAlarmsOff: {
    message: '“Alarms & reminders” is off, so reminders may arrive late.',
    isSevere: true,
    permissionName: 'exactAlarms',
  },
  exactAlarmsOffForAlarm: {
    message:
      "“Alarms & reminders” is off, so alarms can't ring. You'll get a notification instead, maybe late.",
    isSevere: true,
    permissionName: 'exactAlarms',
  },
  exactAlarmsOffWithoutFallback: {
    message: "“Alarms & reminders” is off, so alarms can't ring.",
    isSevere: true,
    permissionName: 'exactAlarms',
  },
  fullScreenOff: {
    message: "Full-screen alerts are off, so alarms can't fill the screen.",
    isSevere: false,
    permissionName: 'fullScreen',
  },
  alarmRefused: {
    message: `Your phone wouldn't set an alarm. You'll get ${FALLBACK_NOTE}`,
    isSevere: true,
  },
  timePassed: {
    message: 'This time has passed. Pick a later one to be reminded.',
    isSevere: true,
  },
  schedulingFailed: {
    message: "Some reminders couldn't be set on this phone. Voice Do keeps trying while it's open.",
    isSevere: true,
  },
};

const isMissing = status => status === 'denied' || status === 'undetermined';

/** @param {import('../adapters/schedule').AlertPermission} permission */
export const canRingAlarms = ({ alarms, exactAlarms }) =>
  alarms === 'granted' || exactAlarms === 'granted';

/** AlarmKit needs no other permission. On Android, the Stop button is a notification. */
function listAlarmProblemNames({ notifications, alarms, exactAlarms, fullScreen }) {
  const hasFallback = !isMissing(notifications);
  return [
    isMissing(notifications) &&
      (alarms === 'granted' ? 'notificationsOffBesideAlarms' : 'notificationsOff'),
    isMissing(alarms) && (hasFallback ? 'alarmsOff' : 'alarmsOffWithoutFallback'),
    isMissing(exactAlarms) &&
      (hasFallback ? 'exactAlarmsOffForAlarm' : 'exactAlarmsOffWithoutFallback'),
    isMissing(fullScreen) && 'fullScreenOff',
    alarms === 'unavailable' && exactAlarms === 'unavailable' && 'alarmsUnsupported',
  ];
}

function listNotificationProblemNames({ notifications, exactAlarms }) {
  return [
    isMissing(notifications) && 'notificationsOff',
    isMissing(exactAlarms) && 'exactAlarmsOff',
  ];
}

/**
 * Returns what keeps a reminder from working fully under permission.
 *
 * @param {'notification' | 'alarm'} reminder
 * @param {import('../adapters/schedule').AlertPermission} permission
 * @returns {AlertProblem[]}
 */
export function listPermissionProblems(reminder, permission) {
  const listNames = reminder === 'alarm' ? listAlarmProblemNames : listNotificationProblemNames;
  return listNames(permission)
    .filter(Boolean)
    .map(name => ALERT_PROBLEMS[name]);
}
