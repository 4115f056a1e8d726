/** Taking, choosing and keeping posture photos. */
import type { ComponentType, Ref } from 'react';

/** A temporary file, with the size in pixels of the upright, unmirrored picture. */
export interface Photo {
  uri: string;
  width: number;
  height: number;
}

export interface CameraHandle {
  capture(): Promise<Photo>;
}

export interface CameraViewProps {
  ref: Ref<CameraHandle>;
  lens: 'front' | 'back';
  onUnavailable(): void;
}

/** The app's private photo folder. Photos go by name, because its path can change. */
export interface PhotoFiles {
  keep(photo: Photo, name: string): Promise<void>;
  uriOf(name: string): Promise<string>;
  list(): Promise<string[]>;
  remove(name: string): Promise<void>;
  sweepTemporary(): Promise<void>;
  /** Moves every photo out of the app's way without deleting it. */
  setAside(): Promise<void>;
  /** Deletes every photo: kept, temporary and set aside. */
  wipe(): Promise<void>;
}

export interface Photos {
  files: PhotoFiles;
  /** Resolves with null when she cancels. */
  pick(): Promise<Photo | null>;
  CameraView: ComponentType<CameraViewProps>;
}
