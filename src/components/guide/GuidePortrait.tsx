/** A guide from the hips up. It fills its parent. */
import { type ReactElement, useMemo } from 'react';

import { portrait } from '../../catalog/poses/portrait';
import { animationFor } from '../../figure/animation';
import type { GuideId } from '../../types/figure';
import { KeyPose } from '../figure/KeyPose';

export function GuidePortrait({ guide }: { guide: GuideId }): ReactElement {
  const animation = useMemo(() => animationFor(portrait, { guide }), [guide]);
  return <KeyPose animation={animation} />;
}
