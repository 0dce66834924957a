/**
 * Interfaces of the general device adapters.
 *
 * @typedef {() => void} Unsubscribe
 *
 * @typedef {object} Device
 * @property {'ios' | 'android'} platform
 * @property {() => string} getLocale BCP 47 tag.
 * @property {() => boolean} uses24HourClock
 *
 * @typedef {object} Clock
 * @property {() => number} now Epoch milliseconds.
 * @property {() => string} getTimezone IANA name.
 * @property {(listener: () => void) => Unsubscribe} subscribe Fires when the system time or time zone is changed.
 *
 * @typedef {object} Lifecycle
 * @property {() => boolean} isForeground
 * @property {(listener: (isForeground: boolean) => void) => Unsubscribe} subscribe A system dialog over the app is not a change.
 *
 * @typedef {object} NetworkStatus
 * @property {() => boolean} isOnline
 * @property {(listener: (isOnline: boolean) => void) => Unsubscribe} subscribe
 *
 * @typedef {import('@react-native-async-storage/async-storage').AsyncStorage} Storage
 *
 * @typedef {object} TokenStore
 * @property {() => Promise<string | null>} getToken
 * @property {(token: string) => Promise<void>} setToken
 * @property {() => Promise<void>} clearToken
 *
 * @typedef {'microphone' | 'calendar' | 'notifications' | 'alarms' | 'exactAlarms' | 'fullScreen'} PermissionName
 *   `alarms` exists on iOS 26 and later; `exactAlarms` and `fullScreen` exist on Android.
 * @typedef {'granted' | 'undetermined' | 'denied' | 'unavailable'} PermissionStatus
 *
 * @typedef {object} Permissions
 * @property {(name: PermissionName) => Promise<PermissionStatus>} getStatus
 * @property {(name: PermissionName) => Promise<PermissionStatus>} request Shows the system prompt, where one exists.
 * @property {(name: PermissionName) => Promise<void>} openSettings Opens the system settings page that controls name.
 *
 * @typedef {object} BackgroundTask
 * @property {(work: () => Promise<void>) => Promise<void>} run Asks the OS not to suspend the app until work settles.
 *
 * @typedef {object} KeepAwake
 * @property {(isEnabled: boolean) => void} setEnabled
 *
 * @typedef {object} Haptics
 * @property {() => void} playTick
 *
 * @typedef {object} Sharing
 * @property {(file: { fileName: string, contents: string }) => Promise<void>} shareJsonFile Opens the share sheet.
 * @property {(text: string) => void} copyText
 * @property {(url: string) => Promise<void>} openUrl
 *
 * @typedef {object} DateTimePickerProps
 * @property {'date' | 'time'} mode
 * @property {string} value YYYY-MM-DD for a date, HH:mm for a time.
 * @property {(value: string) => void} onChange
 * @property {string} accessibilityLabel
 * @property {import('../theme/themes').Theme} theme
 * @property {1 | 5} [minuteInterval]
 *
 * @typedef {import('react').ComponentType<DateTimePickerProps>} DateTimePicker A controlled input, rendered inside a sheet.
 */
