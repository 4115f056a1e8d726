import { existsSync } from 'node:fs';

import { freshNativeModules } from '../../../dev/testing/nativeModules';

jest.useFakeTimers();

function launch(os) {
  const { RNSound: player, LissomSystem } = freshNativeModules(os);
  return {
    ...require('../chimes'),
    player,
    loaded: (index, error = null) => player.prepare.mock.calls[index][3](error, {}),
    musicIsLow: () => LissomSystem.lowerMusic.mock.lastCall[0],
  };
}

test.each([
  ['ios', '/Lissom.app'],
  ['android', 'asset:/sounds'],
])('%s finds each chime in %s', (os, folder) => {
  const { chimes, player } = launch(os);
  for (const kind of ['start', 'switch', 'rest', 'finish']) {
    chimes.play(kind);
    const [path] = player.prepare.mock.lastCall;
    expect(existsSync(path.replace(folder, 'assets/sounds'))).toBe(true);
  }
});

test('her music is low only while a chime plays', () => {
  const { chimes, player, loaded, musicIsLow } = launch();
  chimes.play('start');
  loaded(0);
  expect(musicIsLow()).toBe(true);
  const [key, ended] = player.play.mock.lastCall;
  ended(true);
  expect(musicIsLow()).toBe(false);
  expect(player.release).toHaveBeenCalledWith(key);
});

test('her music comes back when a chime cannot be loaded', () => {
  const { chimes, player, loaded, musicIsLow } = launch();
  chimes.play('start');
  loaded(0, { code: -1, message: 'resource not found' });
  expect(player.play).not.toHaveBeenCalled();
  expect(musicIsLow()).toBe(false);
});

test('her music comes back when a chime never ends', () => {
  const { chimes, loaded, musicIsLow } = launch();
  chimes.play('finish');
  loaded(0);
  jest.advanceTimersByTime(4000);
  expect(musicIsLow()).toBe(false);
});

test('a chime that is overtaken while loading is released unheard', () => {
  const { chimes, player, loaded, musicIsLow } = launch();
  chimes.play('rest');
  chimes.play('start');
  loaded(1);
  loaded(0);
  expect(player.play.mock.calls).toEqual([[1, expect.any(Function)]]);
  expect(player.release.mock.calls).toEqual([[0]]);
  expect(musicIsLow()).toBe(true);
});

test('a chime can be soft', () => {
  const { chimes, player, loaded } = launch('ios');
  chimes.play('rest', 0.5);
  loaded(0);
  expect(player.setVolume).toHaveBeenCalledWith(0, 0.5);
});
