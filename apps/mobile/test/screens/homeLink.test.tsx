import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openApp, present, settle, tap } from '../support/renderApp';

test("a widget's link leads to Home from another tab", async () => {
  await openApp();
  await tap('tab-settings');
  expect(present('home-log')).toBe(false);
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url: 'interval://home' })));
  await settle();
  expect(present('home-log')).toBe(true);
});
