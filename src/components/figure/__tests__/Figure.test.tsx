import { act, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { StyleSheet } from 'react-native';
import { Path } from 'react-native-svg';

import { movementById, wordsFor } from '../../../catalog';
import { DeviceContext } from '../../../hooks/device/useDevice';
import { createSignal } from '../../../services/signal';
import { Figure } from '../Figure';
import { MovingFigure } from '../MovingFigure';
import { Still } from '../Still';

async function show({ side = 'left', reducedMotion = false } = {}) {
  const seconds = createSignal(0);
  const onRender = jest.fn();
  render(
    <DeviceContext value={{ reducedMotion: createSignal(reducedMotion) }}>
      <Profiler id="figure" onRender={onRender}>
        <Figure movement={movementById('side-reach')} side={side} seconds={seconds} />
      </Profiler>
    </DeviceContext>
  );
  await act(async () => {});
  return { goTo: (time) => act(() => seconds.set(time)), onRender };
}

const outlines = () => screen.UNSAFE_queryAllByType(Path).map(({ props }) => props.d);

test('she moves with the clock, and is not redrawn while she holds', async () => {
  const { goTo, onRender } = await show();
  const atStart = outlines();
  goTo(12);
  expect(outlines()).not.toEqual(atStart);
  onRender.mockClear();
  goTo(18);
  expect(onRender).not.toHaveBeenCalled();
});

test('the right side is mirrored, and described as the right', async () => {
  await show({ side: 'right' });
  const name = wordsFor('side-reach', { side: 'right' }).description;
  expect(screen.getByRole('img', { name })).toBeOnTheScreen();
  const [sheet] = screen.UNSAFE_getByType(MovingFigure).children;
  expect(StyleSheet.flatten(sheet.props.style).transform).toEqual([{ scaleX: -1 }]);
});

test('reduced motion shows the still instead', async () => {
  await show({ reducedMotion: true });
  expect(screen.UNSAFE_getByType(Still).props.movementId).toBe('side-reach');
  expect(outlines()).toEqual([]);
});

test('a movement with fewer steps can take over while the clock is on a late one', async () => {
  const [long, short] = ['side-reach', 'blade-squeeze'].map(movementById);
  expect(long.steps.length).toBeGreaterThan(short.steps.length);
  const device = { reducedMotion: createSignal(false) };
  const seconds = createSignal(13);
  const figure = (movement) => (
    <DeviceContext value={device}>
      <Figure movement={movement} side="left" seconds={seconds} />
    </DeviceContext>
  );
  render(figure(long));
  await act(async () => {});

  screen.rerender(figure(short));
  const takenOver = outlines();
  render(figure(short));
  expect(takenOver).toEqual(outlines());
});
