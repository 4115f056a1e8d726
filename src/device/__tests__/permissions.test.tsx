import { freshNativeModules } from '../../../dev/testing/nativeModules';

const launch = (os) => ({
  native: freshNativeModules(os).RNPermissions,
  ...require('../permissions'),
});

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'askable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])('%s means %s', async (status, answer) => {
  const { native, permissions } = launch();
  for (const call of ['check', 'request']) {
    native[call].mockResolvedValueOnce(status);
    native[`${call}Notifications`].mockResolvedValueOnce({ status, settings: {} });
    expect(await permissions[call]('camera')).toBe(answer);
    expect(await permissions[call]('notifications')).toBe(answer);
  }
});

test('it asks for the camera, and for alerts with sound but no badge', async () => {
  const { native, permissions } = launch();
  await permissions.request('camera');
  await permissions.request('notifications');
  expect(native.request.mock.calls).toEqual([['ios.permission.CAMERA']]);
  expect(native.requestNotifications).toHaveBeenCalledWith(['alert', 'sound']);
});
