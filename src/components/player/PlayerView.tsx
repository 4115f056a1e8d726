/** The Player in the view that she chose, with its dialogs. */
import type { ReactElement } from 'react';

import { FarView } from './FarView';
import { NearView } from './NearView';
import { NightEnding } from './NightEnding';
import { useCareOffer } from '../../hooks/player/useCareOffer';
import { useEndQuestions } from '../../hooks/player/useEndQuestions';
import { usePlayerExit } from '../../hooks/player/usePlayerExit';
import { usePreference } from '../../hooks/store/usePreference';
import type { PlanRef } from '../../types/plan';
import { CareSheet } from '../care/CareSheet';

export function PlayerView({ instead }: { instead?: PlanRef }): ReactElement {
  const [farView] = usePreference('farView');
  const care = useCareOffer();
  const { endedInBed } = usePlayerExit();
  useEndQuestions(instead);
  const View = farView ? FarView : NearView;
  return (
    <NightEnding ended={endedInBed}>
      <View onAskCare={care.ask} />
      {care.isAsking && <CareSheet onClose={care.close} />}
    </NightEnding>
  );
}
