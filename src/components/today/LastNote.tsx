/** The last note that she wrote after a session. It opens that session. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../../hooks/store/useStore';
import { formatDay } from '../../i18n/format/dates';
import { selectLastNoted } from '../../store/selectors/suggestion';
import { Card, Icon, Text, Touchable } from '../ui';

export function LastNote(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const session = useAppSelector(selectLastNoted);
  return session ? (
    <Touchable
      onPress={() => navigation.navigate('SessionDetail', { sessionId: session.id })}
    >
      <Card style={styles.card}>
        <Icon name="note-text-outline" color="primary" />
        <View style={styles.words}>
          <Text preset="small" tone="textSecondary">
            {t('today.lastNote', { day: formatDay(session.localDay, 'short') })}
          </Text>
          <Text preset="caption" numberOfLines={2}>
            {session.note}
          </Text>
        </View>
        <Icon name="chevron-right" color="textSecondary" />
      </Card>
    </Touchable>
  ) : null;
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  words: { flex: 1 },
});
