import { readFileSync } from 'node:fs';

import { freshNativeModules } from '../../../dev/testing/nativeModules';

let native, storage, tokenStore;
beforeEach(() => {
  native = freshNativeModules();
  ({ storage } = require('../storage'));
  ({ tokenStore } = require('../tokenStore'));
});

test('values are kept, listed and removed', async () => {
  const { backedUp, phoneOnly } = storage;
  await backedUp.setMany({ profile: '{}', reminder: '[]' });
  await backedUp.removeMany(['reminder']);
  expect(await backedUp.getAllKeys()).toEqual(['profile']);
  expect(await backedUp.getMany(['profile', 'reminder'])).toEqual({
    profile: '{}',
    reminder: null,
  });
  await phoneOnly.getAllKeys();
  expect(native.RNAsyncStorage.getKeys.mock.calls).toEqual([
    ['lissom-records'],
    ['lissom'],
  ]);
});

test('both platforms let only the backed-up database into backups and transfers', () => {
  const android = (file) => readFileSync(`android/app/src/main/${file}.xml`, 'utf8');
  const rule =
    '<include domain="database" path="async-storage/databases/lissom-records" />';
  expect(android('res/xml/data_extraction_rules').match(/<include .*/g)).toEqual([
    rule,
    rule,
  ]);
  expect(android('res/xml/backup_rules').match(/<include .*/g)).toEqual([rule]);
  expect(android('AndroidManifest')).toMatch(
    /allowBackup="true"[^>]*@xml\/backup_rules[^>]*@xml\/data_extraction_rules/
  );
  expect(readFileSync('ios/Lissom/AppDelegate.swift', 'utf8')).toMatch(
    /"lissom"\), true\)[^]*"lissom-records"\), false\)[^]*\(support, false\)/
  );
});

test('a failed read or write rejects, and never passes for an empty phone', async () => {
  native.RNAsyncStorage.getValues.mockRejectedValue(new Error('disk I/O error'));
  native.RNAsyncStorage.setValues.mockRejectedValue(new Error('disk is full'));
  await expect(storage.backedUp.getMany(['profile'])).rejects.toThrow('disk I/O error');
  await expect(storage.backedUp.setMany({ profile: '{}' })).rejects.toThrow(
    'disk is full'
  );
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
