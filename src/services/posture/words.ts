/** Angles and their changes in words, none of which says good, bad or normal. */
import { changeIn } from './compare';
import { tenthsOf } from './measures';
import { i18n } from '../../i18n';
import type { Measure } from '../../types/posture';

/** An angle's size alone, as "4.2°". Its direction is always given in words. */
export const formatAngle = (degrees: number): string =>
  i18n.t('posture.degrees', { size: (Math.abs(tenthsOf(degrees)) / 10).toFixed(1) });

export function describeDirection(measure: Measure, degrees: number): string {
  const shown = tenthsOf(degrees);
  const sign = shown > 0 ? 'positive' : 'negative';
  return i18n.t(`posture.measures.${measure}.${shown === 0 ? 'zero' : sign}`);
}

export function describeChange(measure: Measure, earlier: number, later: number): string {
  const { kind, degrees } = changeIn(measure, earlier, later);
  return i18n.t(`posture.changes.${kind}`, { angle: formatAngle(degrees) });
}
