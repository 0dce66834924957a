/**
 * Interfaces of the alert and calendar adapters.
 *
 * @typedef {object} Alert
 * @property {string} id Stable across launches for one occurrence.
 * @property {'notification' | 'alarm' | 'timeSensitive'} kind timeSensitive replaces an alarm that the OS cannot ring.
 * @property {string} title
 * @property {string} body
 * @property {string} url The voicedo:// URL that a press opens.
 * @property {string} fireAt ISO 8601 timestamp.
 * @property {string} localDateTime fireAt as YYYY-MM-DDTHH:mm; Android re-arms from it after a time zone change.
 *
 * @typedef {object} AlertPermission
 * @property {import('./device').PermissionStatus} notifications
 * @property {import('./device').PermissionStatus} alarms
 * @property {import('./device').PermissionStatus} exactAlarms
 * @property {import('./device').PermissionStatus} fullScreen
 *
 * @typedef {object} Notifier
 * @property {number} maxAlertCount The OS limit on pending alerts.
 * @property {(alert: Alert) => Promise<string>} schedule Resolves to the osId; rejects if the OS refuses the alert.
 * @property {(osId: string) => Promise<void>} cancel Resolves for an unknown osId too.
 * @property {() => Promise<AlertPermission>} permission
 * @property {() => Promise<string[]>} listOsIds The alerts that are pending in the OS; a ringing alarm is not pending.
 * @property {(notification: Pick<Alert, 'id' | 'title' | 'body' | 'url'>) => Promise<void>} showNotification Shows it at once.
 * @property {() => Promise<void>} dismissNotifications Removes the notifications already delivered.
 * @property {() => Promise<string | null>} getInitialUrl The URL of the notification that launched the app.
 * @property {(listener: (url: string) => void) => import('./device').Unsubscribe} subscribeToPress
 *
 * @typedef {object} CalendarEvent
 * @property {string} title
 * @property {string} start ISO 8601 timestamp; local midnight for an all-day event.
 * @property {string} end ISO 8601 timestamp, exclusive.
 * @property {boolean} isAllDay
 *
 * @typedef {object} CalendarReader
 * @property {(range: { start: string, end: string }) => Promise<CalendarEvent[]>} listEvents Events that overlap range; rejects if the read fails.
 */
