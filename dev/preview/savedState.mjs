/** The localStorage key of the fakes' DeviceState. */
export const DEVICE_STATE_KEY = 'deviceState';
