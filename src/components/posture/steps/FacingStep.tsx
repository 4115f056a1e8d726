/** Asks which way she faces in the side photo, because that decides what "forward" is. */
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Photo } from '../../../types/device';
import type { Facing } from '../../../types/posture';
import { Button, Row, Screen } from '../../ui';
import { PhotoStage } from '../PhotoStage';
import { PrivateImage } from '../PrivateImage';
import { StepHeading } from './StepHeading';

const FACINGS: Facing[] = ['left', 'right'];

interface Props {
  bar: ReactNode;
  photo: Photo;
  onAnswer: (facing: Facing) => void;
}

export function FacingStep({ bar, photo, onAnswer }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen
      bar={bar}
      footer={
        <Row wrap>
          {FACINGS.map((facing) => (
            <Button
              key={facing}
              variant="secondary"
              icon={`arrow-${facing}`}
              label={t(`posture.facing.${facing}`)}
              onPress={() => onAnswer(facing)}
              style={styles.answer}
            />
          ))}
        </Row>
      }
    >
      <StepHeading title={t('posture.facing.title')} hint={t('posture.facing.hint')} />
      <PhotoStage picture={photo}>{() => <PrivateImage uri={photo.uri} />}</PhotoStage>
    </Screen>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1 } });
