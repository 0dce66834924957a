import { configureStore } from '@reduxjs/toolkit';
import { act, renderHook } from '@testing-library/react-native';
import { Appearance } from 'react-native';
import { useNativeAppearance } from '../../src/native/useNativeAppearance';
import { appearanceChosen, preferencesSlice } from '../../src/store/preferences';

test('the native color scheme follows the appearance preference', async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  const store = configureStore({ reducer: { preferences: preferencesSlice.reducer } });
  await renderHook(() => useNativeAppearance(store));

  await act(() => store.dispatch(appearanceChosen('dark')));

  expect(setColorScheme.mock.calls).toEqual([['auto'], ['dark']]);
});
