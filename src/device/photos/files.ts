/** The private photo folder, with react-native-fs. */
import {
  copyFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readdir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';

import { requireSpace } from './space';
import type { PhotoFiles } from '../../types/device';

const ROOT = `${DocumentDirectoryPath}/posture`;
const KEPT = `${ROOT}/kept`;

/** Android's picker and camera use a prefix. On iOS both use a UUID and an extension. */
const TEMPORARY_PHOTO =
  /^(rn_image_picker_lib_temp_|VisionCamera_)|^[\da-f-]{36}\.(jpe?g|png|gif|heic)$/i;

const pathOf = (name: string): string => `${KEPT}/${name}`;

async function removeIfPresent(path: string): Promise<void> {
  if (await exists(path)) {
    await unlink(path);
  }
}

export const files: PhotoFiles = {
  async keep(photo, name) {
    await requireSpace();
    // This covers iOS. Android's backup rules are in its manifest.
    await mkdir(ROOT, { NSURLIsExcludedFromBackupKey: true });
    await mkdir(KEPT);
    await copyFile(photo.uri, pathOf(name));
  },
  async uriOf(name) {
    if (!(await exists(pathOf(name)))) {
      throw new Error('The photo is missing');
    }
    return `file://${pathOf(name)}`;
  },
  remove: (name) => removeIfPresent(pathOf(name)),
  discard: (photo) => removeIfPresent(photo.uri),
  async sweepTemporary() {
    const entries = await readDir(TemporaryDirectoryPath);
    await Promise.all(
      entries
        .filter(({ name }) => TEMPORARY_PHOTO.test(name))
        .map(({ path }) => removeIfPresent(path))
    );
  },
  async gatherSetAside() {
    const folders = (await exists(ROOT)) ? await readdir(ROOT) : [];
    for (const folder of folders.filter((name) => name.startsWith('aside-'))) {
      await mkdir(KEPT);
      for (const name of await readdir(`${ROOT}/${folder}`)) {
        await moveFile(`${ROOT}/${folder}/${name}`, pathOf(name));
      }
      await unlink(`${ROOT}/${folder}`);
    }
  },
  async wipe() {
    await removeIfPresent(ROOT);
    await files.sweepTemporary();
  },
};
