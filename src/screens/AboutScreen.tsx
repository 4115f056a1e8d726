/** One of the standing texts: wellness, privacy or terms. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, BackButton, Screen, Section } from '../components/ui';
import type { ScreenProps } from '../types/routes';

export function AboutScreen({ route }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { title, parts } = t(`about.${route.params.topic}`, { returnObjects: true });
  return (
    <Screen title={title} bar={<BackButton />}>
      {parts.map(({ heading, text }) => (
        <Section key={heading} title={heading}>
          <Text>{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
