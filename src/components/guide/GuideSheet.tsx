/** She chooses the guide who shows her the movements. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GuideOption } from './GuideOption';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { GUIDE_IDS } from '../../services/movement/guides';
import { guideChosen, selectGuide } from '../../store/slices/guideSlice';
import { spacing } from '../../theme';
import { Notice, Sheet } from '../ui';

export function GuideSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const chosen = useAppSelector(selectGuide);
  return (
    <Sheet title={t('guide.question')} onClose={onClose}>
      <View role="radiogroup" aria-label={t('guide.title')} style={styles.guides}>
        {GUIDE_IDS.map((guide) => (
          <GuideOption
            key={guide}
            role="radio"
            guide={guide}
            checked={guide === chosen}
            onPress={() => dispatch(guideChosen(guide))}
          />
        ))}
      </View>
      {chosen === 'pregnant' && <Notice message={t('guide.pregnantNote')} />}
    </Sheet>
  );
}

const styles = StyleSheet.create({ guides: { gap: spacing.md } });
