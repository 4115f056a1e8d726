/** Asks whether a library photo is a mirror image. Its file does not say, and it would swap her sides. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { corners, spacing } from '../../../theme';
import type { Photo } from '../../../types/device';
import { Button, Row, Screen, Text } from '../../ui';
import { ink } from '../ink';
import { PhotoStage } from '../PhotoStage';
import { PrivateImage } from '../PrivateImage';
import { StepHeading } from './StepHeading';

interface Props {
  bar: ReactNode;
  photo: Photo;
  mirrored: boolean;
  onFlip: () => void;
  onNext: () => void;
}

export function MirrorStep({
  bar,
  photo,
  mirrored,
  onFlip,
  onNext,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      bar={bar}
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            label={t(mirrored ? 'posture.mirror.flipBack' : 'posture.mirror.flip')}
            onPress={onFlip}
            style={styles.answer}
          />
          <Button label={t('common.next')} onPress={onNext} style={styles.answer} />
        </Row>
      }
    >
      <StepHeading title={t('posture.mirror.title')} hint={t('posture.mirror.hint')} />
      <PhotoStage picture={photo}>
        {() => (
          <>
            <PrivateImage uri={photo.uri} mirrored={mirrored} />
            <Row spread style={styles.sides}>
              {(['right', 'left'] as const).map((side) => (
                <Text key={side} preset="small" maxScale={1.25} style={styles.side}>
                  {t(`posture.mirror.${side}`)}
                </Text>
              ))}
            </Row>
          </>
        )}
      </PhotoStage>
    </Screen>
  );
}

const styles = StyleSheet.create({
  answer: { flexGrow: 1 },
  sides: { marginTop: 'auto', padding: spacing.sm },
  side: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: corners.sm,
    color: ink.mark,
    backgroundColor: ink.dark,
  },
});
