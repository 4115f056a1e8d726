import { fireEvent, render, screen } from '@testing-library/react-native';

import { createTestDevice } from '../../../../dev/testing/device';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { BodyMap } from '../BodyMap';

const device = createTestDevice();
const map = (areas, onToggle) => (
  <DeviceContext value={device}>
    <BodyMap areas={areas} onToggle={onToggle} turnLabel="Turn round" />
  </DeviceContext>
);
const place = (id) => screen.queryByTestId(id, { includeHiddenElements: true });

test('areas are tapped on her front and, once she has turned, her back', () => {
  const onToggle = jest.fn();
  render(map([], onToggle));
  fireEvent.press(place('front-neck'));
  fireEvent.press(screen.getByRole('button', { name: 'Turn round' }));
  fireEvent.press(place('back-upper_back'));
  expect(onToggle.mock.calls).toEqual([['neck'], ['upper_back']]);
});

test('she turns by herself only for an area that her front cannot show', () => {
  render(map([]));
  screen.rerender(map(['hips']));
  expect(place('back-hips')).toBeNull();
  screen.rerender(map(['hips', 'lower_back']));
  expect(place('back-hips')).not.toBeNull();
});
