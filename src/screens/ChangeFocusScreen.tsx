/** "Change focus": onboarding again, filled in. Cancelling changes nothing. */
import type { ReactElement } from 'react';

import { Questions } from '../components/onboarding/Questions';
import type { ScreenProps } from '../types/routes';

export function ChangeFocusScreen({
  navigation,
}: ScreenProps<'ChangeFocus'>): ReactElement {
  return (
    <Questions
      onSaved={() => navigation.popTo('Tabs', { screen: 'Today' })}
      onCancel={navigation.goBack}
    />
  );
}
