/**
 * Taking, choosing and keeping posture photos. A call that fails because the phone is
 * full rejects with a NoSpaceError.
 */
import type { ComponentType, Ref } from 'react';

/** A temporary file, with the size in pixels of the upright, unmirrored picture. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export type Lens = 'front' | 'back';

export interface CameraHandle {
  capture(): Promise<Photo>;
}

/** A live picture that fills its parent. */
export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  lens: Lens;
  /** The lens is missing, in use elsewhere, or has stopped working. */
  onUnavailable(): void;
}

/** The app's private photo folder. Photos go by name, because its path can change. */
export interface PhotoFiles {
  /** Copies, so that the temporary file is still there if a save must be tried again. */
  keep(photo: Photo, name: string): Promise<void>;
  /** Rejects when there is no such photo. */
  uriOf(name: string): Promise<string>;
  /** Does nothing when there is no such photo. */
  remove(name: string): Promise<void>;
  /** Deletes one temporary file. */
  discard(photo: Photo): Promise<void>;
  /** Deletes every temporary file, those that a library never told us about included. */
  sweepTemporary(): Promise<void>;
  /** Moves the photos that the first release set aside back among the others. */
  gatherSetAside(): Promise<void>;
  /** Deletes every photo: kept, temporary and set aside. */
  wipe(): Promise<void>;
}

export interface Photos {
  files: PhotoFiles;
  /** A copy without location data, or null when she cancels. */
  pick(): Promise<Photo | null>;
  CameraView: ComponentType<CameraViewProps>;
}
