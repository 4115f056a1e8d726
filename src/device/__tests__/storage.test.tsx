import { freshNativeModules } from '../../../dev/testing/nativeModules';

let native, storage, tokenStore;
beforeEach(() => {
  native = freshNativeModules();
  ({ storage } = require('../storage'));
  ({ tokenStore } = require('../tokenStore'));
});

test('values are kept, listed and removed', async () => {
  await storage.setItem('profile', '{}');
  await storage.setItem('reminder', '[]');
  await storage.removeItem('reminder');
  expect(await storage.getAllKeys()).toEqual(['profile']);
  expect(await storage.getMany(['profile', 'reminder'])).toEqual({
    profile: '{}',
    reminder: null,
  });
  expect(native.RNAsyncStorage.getKeys).toHaveBeenCalledWith('lissom');
});

test('a failed read or write rejects, and never passes for an empty phone', async () => {
  native.RNAsyncStorage.getValues.mockRejectedValue(new Error('disk I/O error'));
  native.RNAsyncStorage.setValues.mockRejectedValue(new Error('disk is full'));
  await expect(storage.getItem('profile')).rejects.toThrow('disk I/O error');
  await expect(storage.setItem('profile', '{}')).rejects.toThrow('disk is full');
});

test('the token is kept on this phone alone, until it is cleared', async () => {
  await tokenStore.write('secret');
  expect(await tokenStore.read()).toBe('secret');
  expect(
    native.RNKeychainManager.setGenericPasswordForOptions.mock.lastCall[0]
  ).toMatchObject({
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test('a keychain that refuses is an error, not a missing token', async () => {
  const keychain = native.RNKeychainManager;
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);
  keychain.getGenericPasswordForOptions.mockRejectedValue(
    new Error('Keystore is locked')
  );
  await expect(tokenStore.write('secret')).rejects.toThrow('did not take');
  await expect(tokenStore.read()).rejects.toThrow('locked');
});
