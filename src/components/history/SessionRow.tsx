/** A session in the list. It opens the session's own screen. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useDevice } from '../../hooks/device/useDevice';
import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { dottedLine } from '../../i18n/format/lists';
import { roughTime } from '../../services/player/wording';
import { spacing } from '../../theme';
import type { Session } from '../../types/records';
import { Card, Icon, Row, RowText, Tag, Touchable } from '../ui';
import { FEELING_ICONS, feelingText, startText, STATUS_ICONS } from './sessionLook';

export function SessionRow({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useDevice();
  const navigation = useAppNavigation();
  const { id, routineTitle, feeling } = session;
  const when = dottedLine([
    startText(session, clock) ?? '',
    roughTime(session.activeSeconds),
  ]);
  const tags = [
    { icon: STATUS_ICONS[session.status], label: t(`history.status.${session.status}`) },
    ...(feeling ? [{ icon: FEELING_ICONS[feeling], label: feelingText(feeling) }] : []),
  ];
  return (
    <Touchable
      aria-label={[routineTitle, when, ...tags.map(({ label }) => label)].join(', ')}
      onPress={() => navigation.navigate('SessionDetail', { sessionId: id })}
      style={styles.row}
    >
      <Card style={styles.card}>
        <Row>
          <RowText title={routineTitle} detail={when} />
          {session.note ? (
            <Icon name="note-text-outline" size={20} color="textSecondary" />
          ) : null}
          <Icon name="chevron-right" color="textSecondary" />
        </Row>
        <Row wrap>
          {tags.map((tag, index) => (
            <Tag key={index} {...tag} />
          ))}
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { marginTop: spacing.sm },
  card: { gap: spacing.sm },
});
