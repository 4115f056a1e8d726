import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';
import { Provider } from 'react-redux';

import { movementById, wordsFor } from '../../../catalog';
import { easeInSeconds } from '../../../figure/beats';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { createSignal } from '../../../services/signal';
import { createAppStore } from '../../../store';
import { Figure } from '../Figure';

function wrapperWith(reducedMotion = false) {
  const device = { reducedMotion: createSignal(reducedMotion) };
  const store = createAppStore(device);
  return ({ children }) => (
    <DeviceContext value={device}>
      <Provider store={store}>{children}</Provider>
    </DeviceContext>
  );
}

function show({ id = 'side-reach', reducedMotion = false, ...props } = {}) {
  const seconds = createSignal(0);
  const onRender = jest.fn();
  render(
    <Profiler id="figure" onRender={onRender}>
      <Figure movement={movementById(id)} seconds={seconds} {...props} />
    </Profiler>,
    { wrapper: wrapperWith(reducedMotion) }
  );
  return { goTo: (time) => act(() => seconds.set(time)), onRender };
}

function drawn(props) {
  show(props);
  return outlines();
}

const outlines = () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.d);

test('she moves with the clock, and is not redrawn while she holds', () => {
  const { goTo, onRender } = show();
  const atStart = outlines();
  const arrival = easeInSeconds(movementById('side-reach'));
  goTo(arrival + 0.2);
  expect(outlines()).not.toEqual(atStart);
  onRender.mockClear();
  goTo(arrival + 1.5);
  expect(onRender).not.toHaveBeenCalled();
});

test('the right side is mirrored, and described as the right', () => {
  show({ side: 'right' });
  const name = wordsFor('side-reach', { side: 'right' }).description;
  const [sheet] = screen.getByRole('img', { name }).children;
  expect(StyleSheet.flatten(sheet.props.style).transform).toEqual([{ scaleX: -1 }]);
});

test('reduced motion shows the key pose, as a figure with no clock does', () => {
  const keyPose = drawn({ seconds: undefined });
  expect(keyPose).not.toEqual(drawn());
  const { goTo } = show({ reducedMotion: true });
  goTo(3);
  expect(outlines()).toEqual(keyPose);
});

test.each([{ gentler: true }, { place: 'bed' }, { guide: 'pregnant' }])(
  '%j changes the picture',
  (props) => {
    expect(drawn({ id: 'clamshell', ...props })).not.toEqual(drawn({ id: 'clamshell' }));
  }
);

test('the pregnant guide is not drawn in a movement avoided in pregnancy', () => {
  expect(drawn({ id: 'bridge', guide: 'pregnant' })).toEqual(drawn({ id: 'bridge' }));
});

test('a movement with no bed version stays on the floor, as its words do', () => {
  expect(drawn({ id: 'cat-cow', place: 'bed' })).toEqual(drawn({ id: 'cat-cow' }));
});

test('a movement with fewer steps can take over while the clock is on a late one', () => {
  const [long, short] = ['side-reach', 'blade-squeeze'].map(movementById);
  expect(long.steps.length).toBeGreaterThan(short.steps.length);
  const seconds = createSignal(13);
  const figure = (movement) => <Figure movement={movement} seconds={seconds} />;
  render(figure(long), { wrapper: wrapperWith() });

  screen.rerender(figure(short));
  const takenOver = outlines();
  render(figure(short), { wrapper: wrapperWith() });
  expect(takenOver).toEqual(outlines());
});
