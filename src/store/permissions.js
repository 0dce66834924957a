import { createSlice } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';

export const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {
    /** @type {import('../adapters/schedule').AlertPermission} Empty until it has been read. */
    alerts: {},
    /** @type {'unused' | 'visible' | 'closed'} The prompt appears at most once per launch. */
    exactAlarmPrompt: 'unused',
  },
  reducers: {
    alertPermissionRead(state, { payload: permission }) {
      state.alerts = permission;
    },
    exactAlarmPromptRequested(state) {
      if (state.exactAlarmPrompt === 'unused') {
        state.exactAlarmPrompt = 'visible';
      }
    },
    exactAlarmPromptClosed(state) {
      state.exactAlarmPrompt = 'closed';
    },
  },
});

const { alertPermissionRead, exactAlarmPromptRequested } = permissionsSlice.actions;

export const { exactAlarmPromptClosed } = permissionsSlice.actions;

export const selectAlertPermission = state => state.permissions.alerts;

export const selectIsExactAlarmPromptVisible = state =>
  state.permissions.exactAlarmPrompt === 'visible';

/** Reads the permissions of alerts from the OS, stores them and returns them. */
export const refreshAlertPermission =
  () =>
  async (dispatch, getState, { adapters }) => {
    const permission = await adapters.notifier.permission();
    if (!shallowEqual(permission, selectAlertPermission(getState()))) {
      dispatch(alertPermissionRead(permission));
    }
    return permission;
  };

/** Shows the system prompt of name if it has not been answered, and otherwise its settings page. */
export const enablePermission =
  name =>
  async (dispatch, getState, { adapters: { permissions } }) => {
    if ((await permissions.getStatus(name)) === 'undetermined') {
      await permissions.request(name);
    } else {
      await permissions.openSettings(name);
    }
    await dispatch(refreshAlertPermission());
  };

/** Asks for each permission that reminder needs and that the user has not been asked for. */
export const requestReminderPermissions =
  reminder =>
  async (dispatch, getState, { adapters: { permissions } }) => {
    const permission = await dispatch(refreshAlertPermission());
    const names = reminder === 'alarm' ? ['alarms', 'notifications'] : ['notifications'];
    for (const name of names) {
      if (permission[name] === 'undetermined') {
        await permissions.request(name);
        await dispatch(refreshAlertPermission());
      }
    }
    // This permission has no system prompt, and Android 14 and later deny it by default.
    if (reminder === 'alarm' && permission.exactAlarms === 'denied') {
      dispatch(exactAlarmPromptRequested());
    }
  };
