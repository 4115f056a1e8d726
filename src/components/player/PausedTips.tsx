/** The help that she has time to read while paused. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { usePlayerValue } from '../../hooks/player/usePlayer';
import { sentences } from '../../i18n/format/lists';
import { concernsText, markText } from '../../services/plan/wording';
import { herCautions } from '../../services/player/advice';
import { isBeforeMovement } from '../../services/player/display';
import { segmentOf } from '../../services/player/progress';
import { wordsOf } from '../../services/player/timeline';
import { Text } from '../ui';

export function PausedTips(): ReactElement[] {
  const { t } = useTranslation();
  const segment = usePlayerValue(segmentOf);
  const cautionIsShown = usePlayerValue(isBeforeMovement);
  const { gentler, cautions, objections } = segment.item;
  const { feel, slip, easier } = wordsOf(segment);
  const tips = [
    [
      'caution',
      !cautionIsShown && sentences(markText(objections), ...herCautions(segment)),
    ],
    ['feel', feel],
    ['slip', slip],
    ['easier', !gentler && easier],
    [
      'gentler',
      cautions.length > 0 &&
        t('player.help.adaptedFor', { concerns: concernsText(cautions) }),
    ],
  ] as const;
  return tips
    .filter(([, text]) => text)
    .map(([name, text]) => (
      <Text key={name} preset="caption">
        <Text preset="label" tone={name === 'caution' ? 'accent' : 'text'}>
          {t(`player.help.${name}`)}
        </Text>{' '}
        {text}
      </Text>
    ));
}
