/** AsyncStorage's databases, the keychain and the file system. */
import { constants, EMITTER, promised, resolving } from './replies';
import { disk } from '../runtime/host';

interface Entry {
  service: string;
}

const rowsOf = (database: string): Record<string, string> =>
  (disk.databases[database] ??= {});

export const storageModules = {
  RNAsyncStorage: {
    getKeys: promised((database: string) => Object.keys(rowsOf(database))),
    getValues: promised((database: string, keys: string[]) =>
      keys.map((key) => ({ key, value: rowsOf(database)[key] ?? null }))
    ),
    setValues: promised((database: string, rows: { key: string; value: string }[]) => {
      rows.forEach(({ key, value }) => (rowsOf(database)[key] = value));
      return rows;
    }),
    removeValues: promised((database: string, keys: string[]) =>
      keys.forEach((key) => delete rowsOf(database)[key])
    ),
  },
  RNKeychainManager: {
    getGenericPasswordForOptions: promised(
      ({ service }: Entry) =>
        service in disk.keychain && { service, password: disk.keychain[service] }
    ),
    setGenericPasswordForOptions: promised(
      ({ service }: Entry, _username: string, password: string) => {
        disk.keychain[service] = password;
        return { service };
      }
    ),
    resetGenericPasswordForOptions: promised(
      ({ service }: Entry) => delete disk.keychain[service]
    ),
  },
  ReactNativeFs: {
    ...EMITTER,
    ...constants({ DocumentDirectoryPath: '/files', TemporaryDirectoryPath: '/cache' }),
    getFSInfo: resolving({ freeSpace: 1e10 }),
    exists: promised((path: string) => disk.files.includes(path)),
    readDir: promised((folder: string) =>
      disk.files
        .filter((path) => path.startsWith(`${folder}/`))
        .map((path) => ({ path, name: path.slice(folder.length + 1) }))
    ),
    mkdir: promised((path: string) => disk.files.push(path)),
    copyFile: promised((_from: string, path: string) => disk.files.push(path)),
    unlink: promised((path: string) => {
      disk.files = disk.files.filter((file) => !file.startsWith(path));
    }),
  },
};
