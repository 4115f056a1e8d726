import { freshNativeModules } from '../../../dev/testing/nativeModules';

test('Android is asked for haptics whatever its ringer is set to', () => {
  const { RNHapticFeedback } = freshNativeModules('android');
  require('../haptics').haptics.play('start');
  expect(RNHapticFeedback.trigger).toHaveBeenCalledWith(
    'impactHeavy',
    expect.objectContaining({ ignoreAndroidSystemSettings: true })
  );
});
