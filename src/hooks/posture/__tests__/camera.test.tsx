import { act, renderHook } from '@testing-library/react-native';

import { createTestDevice } from '../../../../dev/testing/device';
import { DeviceContext } from '../../device/useDevice';
import { usePhotoSource } from '../usePhotoSource';
import { useSelfTimer } from '../useSelfTimer';

function mount(useHook) {
  const device = createTestDevice();
  const callback = jest.fn();
  const wrapper = ({ children }) => (
    <DeviceContext value={device}>{children}</DeviceContext>
  );
  return { device, callback, ...renderHook(() => useHook(callback), { wrapper }) };
}

const wait = (ms) => act(() => jest.advanceTimersByTime(ms));

beforeEach(() => jest.useFakeTimers());

test('the timer chimes with three seconds left and fires once, at ten', () => {
  const { device, callback, result } = mount(useSelfTimer);
  act(result.current.start);
  wait(7000);
  expect(device.chimes.play).toHaveBeenCalledTimes(1);
  wait(2900);
  expect(callback).not.toHaveBeenCalled();
  wait(100);
  expect(result.current.secondsLeft).toBeNull();
  wait(20_000);
  expect(callback).toHaveBeenCalledTimes(1);
});

test.each([
  ['stops it', ({ result }) => result.current.cancel()],
  ['leaves the app', ({ device }) => device.appActive.set(false)],
  ['leaves the screen', ({ unmount }) => unmount()],
])('the timer takes no photo after she %s', (_, interrupt) => {
  const timer = mount(useSelfTimer);
  act(timer.result.current.start);
  wait(4000);
  act(() => interrupt(timer));
  wait(20_000);
  expect(timer.callback).not.toHaveBeenCalled();
});

test('a photo that arrives after she has left is deleted', async () => {
  const { device, callback, result, unmount } = mount(usePhotoSource);
  let obtaining;
  act(() => {
    obtaining = result.current.obtain('camera', device.photos.pick);
  });
  expect(device.photos.temporary.size).toBe(1);
  unmount();
  await obtaining;
  expect(callback).not.toHaveBeenCalled();
  expect(device.photos.temporary.size).toBe(0);
});
