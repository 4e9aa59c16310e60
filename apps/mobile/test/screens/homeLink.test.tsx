import { act } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { openApp, present, relaunch, settle, tap, wait } from '../support/renderApp';

test("a widget's link leads to Home from another tab", async () => {
  await openApp();
  await tap('tab-settings');
  expect(present('home-log')).toBe(false);
  const { calls } = jest.mocked(Linking.addEventListener).mock;
  await act(async () => calls.forEach(([, listener]) => listener({ url: 'interval://home' })));
  await settle();
  expect(present('home-log')).toBe(true);
});

test('a start by that link shows Home, even with a delay running', async () => {
  const device = await openApp();
  await tap('home-delay-5');
  jest.mocked(Linking.getInitialURL).mockResolvedValue('interval://home');
  await relaunch(device);
  await wait(1000);
  expect([present('home-log'), present('rescue-countdown')]).toEqual([true, false]);
});
