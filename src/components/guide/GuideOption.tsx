/** A guide to choose, with her portrait. */
import { type ComponentProps, type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { portrait } from '../../catalog/poses/portrait';
import { animationFor } from '../../figure/animation';
import type { GuideId } from '../../types/figure';
import { KeyPose } from '../figure/KeyPose';
import { PictureRow } from '../ui';

interface Props extends Omit<ComponentProps<typeof PictureRow>, 'title' | 'picture'> {
  guide: GuideId;
  /** How she looks, by default. */
  title?: string;
}

export function GuideOption({ guide, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  const animation = useMemo(() => animationFor(portrait, { guide }), [guide]);
  return (
    <PictureRow
      picture={<KeyPose animation={animation} />}
      pictureSize={104}
      title={t(`guide.look.${guide}.title`)}
      detail={t(`guide.look.${guide}.detail`)}
      {...rest}
    />
  );
}
