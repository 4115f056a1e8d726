/** The suggested routine's picture and title. */
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { coverOf } from '../../services/routine/facts';
import type { Routine } from '../../types/records';
import { Still } from '../figure/Still';
import { AppText, Row, Stage } from '../ui';

interface Props {
  routine: Routine;
  done: boolean;
  /** Without it, the picture is a thumbnail beside the title. */
  pictureHeight?: number;
}

export function SuggestionHeading({ routine, done, pictureHeight }: Props): ReactElement {
  const { t } = useTranslation();
  const picture = <Still movementId={coverOf(routine)} />;
  const title = (
    <AppText role="heading" variant="heading" maxScale={1.3}>
      {routine.title}
    </AppText>
  );
  return pictureHeight ? (
    <>
      <Stage style={{ height: pictureHeight }}>{picture}</Stage>
      {title}
    </>
  ) : (
    <Row gap="md">
      <Stage size={72}>{picture}</Stage>
      <View style={styles.words}>
        {done && (
          <AppText variant="caption" color="textSecondary">
            {t('today.more')}
          </AppText>
        )}
        {title}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flex: 1 } });
