/** Posture photos in memory, for Jest. Tests can look into its three folders. */
import { useImperativeHandle } from 'react';

import type { Photo, Photos } from '../../src/types/device';

export interface TestPhotos extends Photos {
  kept: Set<string>;
  aside: Set<string>;
  temporary: Set<string>;
}

export function createTestPhotos(): TestPhotos {
  const kept = new Set<string>();
  const aside = new Set<string>();
  const temporary = new Set<string>();
  let count = 0;

  async function newPhoto(): Promise<Photo> {
    count += 1;
    const uri = `file:///tmp/${count}.jpg`;
    temporary.add(uri);
    return { uri, width: 1500, height: 2000 };
  }

  return {
    kept,
    aside,
    temporary,
    pick: newPhoto,
    CameraView({ ref }) {
      useImperativeHandle(ref, () => ({ capture: newPhoto }));
      return null;
    },
    files: {
      async keep(photo, name) {
        if (!temporary.has(photo.uri)) {
          throw new Error(`There is no temporary file ${photo.uri}`);
        }
        kept.add(name);
      },
      async uriOf(name) {
        if (!kept.has(name)) {
          throw new Error(`There is no photo ${name}`);
        }
        return `file:///kept/${name}`;
      },
      async remove(name) {
        kept.delete(name);
      },
      async discard(photo) {
        temporary.delete(photo.uri);
      },
      sweepTemporary: async () => temporary.clear(),
      async gatherSetAside() {
        aside.forEach((name) => kept.add(name));
        aside.clear();
      },
      wipe: async () => [kept, aside, temporary].forEach((folder) => folder.clear()),
    },
  };
}
