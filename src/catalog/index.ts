/** The content that ships with the app. */
export { movementById, movements, wordsFor } from './movements';
export { builtinRoutines, findBuiltin, type CatalogRoutine } from './routines';
export {
  areasOf,
  defaultItem,
  itemsPerArea,
  movementOf,
  needsFloor,
  numberedItems,
} from './routines/items';
