/**
 * Everything that needs a device. `index.js` hands in the implementations in `src/native/`.
 *
 * @typedef {object} Adapters
 * @property {import('./capture').AssistantQueue} assistantQueue
 * @property {import('./device').BackgroundTask} backgroundTask
 * @property {import('./account').Billing} billing
 * @property {import('./schedule').CalendarReader} calendarReader
 * @property {import('./device').Clock} clock
 * @property {import('./device').DateTimePicker} DateTimePicker
 * @property {import('./device').Device} device
 * @property {import('./capture').FileStore} fileStore
 * @property {import('./device').Haptics} haptics
 * @property {import('./device').KeepAwake} keepAwake
 * @property {import('./device').Lifecycle} lifecycle
 * @property {import('./device').NetworkStatus} networkStatus
 * @property {import('./schedule').Notifier} notifier
 * @property {import('./device').Permissions} permissions
 * @property {import('./account').PlatformSignIn} platformSignIn
 * @property {import('./capture').Recorder} recorder
 * @property {import('./device').Sharing} sharing
 * @property {import('./device').Storage} storage
 * @property {import('./device').TokenStore} tokenStore
 */
