/** Looks into what storage holds of the sample history. */
import { storageOf } from '../../scripts/pageStorage';

/** Found by its note. Undefined once it has been deleted. */
export async function keyOfNewestSample(page) {
  const storage = storageOf(page).backedUp;
  const values = await storage.getMany(await storage.getAllKeys());
  return Object.keys(values).find((key) => values[key]?.includes('much looser'));
}
