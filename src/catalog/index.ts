/** The content that ships with the app. */
export { movementById, movements, wordsFor } from './movements';
export {
  blurbOf,
  builtinRoutines,
  findBuiltin,
  isForOccasion,
  type CatalogRoutine,
} from './routines';
export {
  areaOverlap,
  areasOf,
  defaultItem,
  itemsPerArea,
  knownItems,
  itemMovement,
  needsFloor,
  numberedItems,
  workedAreas,
} from './routines/items';
