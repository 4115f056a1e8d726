/** Start and Preview, and beneath them the two ways to get a different routine. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../hooks/device/useDevice';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useStartRoutine } from '../../hooks/routine/useStartRoutine';
import { useAppStore } from '../../hooks/store/useStore';
import { tryAnother } from '../../store/thunks/suggestion';
import { spacing } from '../../theme';
import type { Plan } from '../../types/plan';
import { Button, Row } from '../ui';

export function SuggestionActions({ plan: { routineId } }: { plan: Plan }): ReactElement {
  const { t } = useTranslation();
  const { screenReader } = useDevice();
  const navigation = useAppNavigation();
  const store = useAppStore();
  const start = useStartRoutine();

  const showAnother = (): void => {
    store.dispatch(tryAnother());
    const title = store.getState().suggestion?.routine.title;
    screenReader.announce(t('today.nowSuggested', { title }));
  };

  return (
    <View style={styles.actions}>
      <Row style={styles.startOnTop}>
        <Button
          variant="secondary"
          label={t('today.preview')}
          onPress={() => navigation.navigate('RoutineDetail', { routineId })}
          style={styles.grow}
        />
        <Button
          icon="play"
          label={t('common.start')}
          onPress={() => start({ routineId })}
          style={styles.start}
        />
      </Row>
      <Row wrap gap="xs" style={styles.quiet}>
        <Button
          variant="text"
          label={t('today.tryAnother')}
          onPress={showAnother}
          style={styles.grow}
        />
        <Button
          variant="text"
          label={t('today.changeFocus')}
          onPress={() => navigation.navigate('ChangeFocus')}
          style={styles.grow}
        />
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.xs },
  startOnTop: { flexWrap: 'wrap-reverse' },
  grow: { flexGrow: 1 },
  start: { flexGrow: 3 },
  // Text buttons bring their own padding, which would double the card's.
  quiet: { marginHorizontal: -spacing.sm, marginBottom: -spacing.sm },
});
