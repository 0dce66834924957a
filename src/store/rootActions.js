import { createAction } from '@reduxjs/toolkit';

/** The stored state was read at launch. The payload holds the stored fields of each slice. */
export const stateRestored = createAction('root/stateRestored');

/** The user signed out, or another user is signing in. Every slice of user data is reset. */
export const userDataCleared = createAction('root/userDataCleared');
