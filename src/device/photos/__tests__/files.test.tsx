/** Runs the adapter on a real folder, through a react-native-fs made of Node's calls. */
import fs from 'node:fs';
import os from 'node:os';
import { fileURLToPath } from 'node:url';

let sandbox;
let freeSpace;
let excludedFromBackup;

/** Starts the app with its container at a path, which iOS changes at each update. */
function launch(container) {
  const home = `${sandbox}/${container}`;
  ['Documents', 'tmp'].forEach((name) =>
    fs.mkdirSync(`${home}/${name}`, { recursive: true })
  );
  const plain = (path) => path.replace('file://', '');
  jest.resetModules();
  jest.doMock('@dr.pogodin/react-native-fs', () => ({
    DocumentDirectoryPath: `${home}/Documents`,
    TemporaryDirectoryPath: `${home}/tmp`,
    getFSInfo: async () => ({ freeSpace }),
    exists: async (path) => fs.existsSync(plain(path)),
    copyFile: async (from, to) => fs.copyFileSync(plain(from), to),
    moveFile: async (from, to) => fs.renameSync(from, to),
    readdir: async (path) => fs.readdirSync(path),
    readDir: async (path) =>
      fs.readdirSync(path).map((name) => ({ name, path: `${path}/${name}` })),
    // Like the library's, it is recursive and rejects a missing file.
    unlink: async (path) => fs.rmSync(plain(path), { recursive: true }),
    async mkdir(path, options) {
      fs.mkdirSync(path, { recursive: true });
      if (options?.NSURLIsExcludedFromBackupKey) {
        excludedFromBackup = path;
      }
    },
  }));
  return {
    files: require('../files').files,
    temporary(name = 'VisionCamera_1.jpg') {
      fs.writeFileSync(`${home}/tmp/${name}`, 'pixels');
      return { uri: `file://${home}/tmp/${name}`, width: 3, height: 4 };
    },
  };
}

/** As "Start afresh" did in the first release. */
function setAside(id) {
  const root = `${sandbox}/app/Documents/posture`;
  fs.renameSync(`${root}/kept`, `${root}/aside-${id}`);
}

const everyFile = () =>
  fs
    .readdirSync(sandbox, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile());
const everyName = () =>
  everyFile()
    .map(({ name }) => name)
    .sort();

beforeEach(() => {
  sandbox = fs.mkdtempSync(`${os.tmpdir()}/lissom-photos-`);
  freeSpace = 1e9;
  excludedFromBackup = null;
});
afterEach(() => fs.rmSync(sandbox, { recursive: true }));

test("old photos still open and can be deleted after the app's folder moves", async () => {
  const before = launch('old');
  await before.files.keep(before.temporary(), 'a.jpg');
  await before.files.sweepTemporary();
  fs.renameSync(`${sandbox}/old`, `${sandbox}/new`);

  const { files } = launch('new');
  expect(fs.readFileSync(fileURLToPath(await files.uriOf('a.jpg')), 'utf8')).toBe(
    'pixels'
  );
  await files.remove('a.jpg');
  expect(everyName()).toEqual([]);
});

test('set-aside photos come back, and all lie in a folder that backups leave out', async () => {
  const { files, temporary } = launch('app');
  for (const name of ['a.jpg', 'b.jpg']) {
    await files.keep(temporary(), name);
    setAside(name);
  }
  await files.keep(temporary(), 'c.jpg');
  await files.discard(temporary());

  await files.gatherSetAside();
  expect(await files.uriOf('a.jpg')).toMatch(/kept\/a.jpg$/);
  expect(everyName()).toEqual(['a.jpg', 'b.jpg', 'c.jpg']);
  everyFile().forEach((file) =>
    expect(file.parentPath).toContain(`${excludedFromBackup}/`)
  );
});

test('a wipe deletes kept, set-aside and temporary photos', async () => {
  const { files, temporary } = launch('app');
  await files.keep(temporary(), 'a.jpg');
  setAside('1');
  await files.keep(temporary(), 'b.jpg');
  await files.wipe();
  expect(everyName()).toEqual([]);
});

test("a sweep takes the camera's and the picker's files, and no one else's", async () => {
  const { files, temporary } = launch('app');
  [
    'VisionCamera_8211.jpg',
    'rn_image_picker_lib_temp_0b9e.webp',
    '6F1C2A90-3B7D-4E55-9A10-0C2D4E6F8A1B.jpeg',
    '6F1C2A90-3B7D-4E55-9A10-0C2D4E6F8A1B.png',
    'lissom.lck',
  ].forEach((name) => temporary(name));
  await files.sweepTemporary();
  expect(everyName()).toEqual(['lissom.lck']);
});

test('before the first photo there is no folder, and only opening one fails', async () => {
  const { files } = launch('app');
  await files.remove('a.jpg');
  await files.gatherSetAside();
  await files.wipe();
  expect(everyName()).toEqual([]);
  await expect(files.uriOf('a.jpg')).rejects.toThrow('missing');
});

test('a full phone refuses a photo, and takes it once there is room', async () => {
  const { files, temporary } = launch('app');
  const photo = temporary();
  freeSpace = 4096;
  await expect(files.keep(photo, 'a.jpg')).rejects.toThrow('no space');
  freeSpace = 1e9;
  await files.keep(photo, 'a.jpg');
  expect(everyName()).toContain('a.jpg');
});
