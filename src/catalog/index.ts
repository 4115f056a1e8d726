/** The content that ships with the app. */
export { isKnownMovement, movementById, movements, wordsFor } from './movements';
