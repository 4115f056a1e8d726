/** Records as they travel. The server drops other fields, so nothing else can be stored. */
export { markerSchema } from './fields';
export { profileSchema, type ProfileEdit } from './profile';
export { routineSchema, type RoutineEdit } from './routine';
export { sessionSchema, type SessionEdit } from './session';
