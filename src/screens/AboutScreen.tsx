/** One of the standing texts: wellness, the privacy policy or the terms. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { policyOf, type Article, type PolicyName } from '../../contract/policies';
import { Text, BackButton, Screen, Section } from '../components/ui';
import { useOperator } from '../hooks/account/useOperator';
import type { ScreenProps } from '../types/routes';

export function AboutScreen({ route }: ScreenProps<'About'>): ReactElement {
  const { t } = useTranslation();
  const { topic } = route.params;
  return topic === 'wellness' ? (
    <ArticleView {...t('about.wellness', { returnObjects: true })} />
  ) : (
    <PolicyView name={topic} />
  );
}

function PolicyView({ name }: { name: PolicyName }): ReactElement {
  return <ArticleView {...policyOf(name, useOperator())} />;
}

function ArticleView({ title, parts }: Article): ReactElement {
  return (
    <Screen title={title} bar={<BackButton />}>
      {parts.map(({ heading, text }) => (
        <Section key={heading} title={heading}>
          <Text selectable>{text}</Text>
        </Section>
      ))}
    </Screen>
  );
}
