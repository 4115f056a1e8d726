/** Two things that no library of ours offers. Codegen makes their native interfaces. */
import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Minutes ahead of UTC at an instant, in the zone that the phone is in now. */
  utcOffsetAt(instant: number): number;
  /** Lowers other apps' sound, or gives it back. It never stops them. */
  lowerMusic(lowered: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LissomSystem');
