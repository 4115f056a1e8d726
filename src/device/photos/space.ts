/** Notices a full phone, which each library reports differently or not at all. */
import { getFSInfo } from '@dr.pogodin/react-native-fs';

import { NoSpaceError } from '../../services/posture/photoLimits';

/** Room for two photos and the check-in that names them. */
const BYTES_NEEDED = 10_000_000;

export async function requireSpace(): Promise<void> {
  const { freeSpace } = await getFSInfo();
  if (freeSpace < BYTES_NEEDED) {
    throw new NoSpaceError();
  }
}
