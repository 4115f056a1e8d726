/** A guide to choose, with a portrait. */
import type { ComponentProps, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GuidePortrait } from './GuidePortrait';
import type { GuideId } from '../../types/figure';
import { PictureRow } from '../ui';

interface Props extends Omit<ComponentProps<typeof PictureRow>, 'title' | 'picture'> {
  guide: GuideId;
  /** The guide's description by default. */
  title?: string;
}

export function GuideOption({ guide, ...rest }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <PictureRow
      picture={<GuidePortrait guide={guide} />}
      pictureSize={104}
      title={t(`guide.look.${guide}.title`)}
      detail={t(`guide.look.${guide}.detail`)}
      {...rest}
    />
  );
}
