/** What no library of ours offers. Codegen makes its native interfaces. */
import { type TurboModule, TurboModuleRegistry } from 'react-native';

export interface Spec extends TurboModule {
  /** Minutes ahead of UTC at an instant, in the zone that the phone is in now. */
  utcOffsetAt(instant: number): number;
  /** How her region writes a day and its month, as a Unicode pattern such as `d MMMM`. */
  dayAndMonthPattern(): string;
  /** Her own setting, or else her region's: 1 for Monday to 7 for Sunday. */
  firstWeekday(): number;
  /** Lowers other apps' sound, or gives it back. It never stops them. */
  lowerMusic(lowered: boolean): void;
}

export default TurboModuleRegistry.getEnforcing<Spec>('LissomSystem');
