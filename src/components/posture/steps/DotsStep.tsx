/** She places the dots on one photo and confirms them. */
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useConfirm } from '../../../hooks/ui/useConfirm';
import { findDotProblem, untouchedMeasures } from '../../../services/posture/dots';
import { Button, Notice, Row, Screen } from '../../ui';
import { DotEditor, type DotEditorProps } from '../dots/DotEditor';

interface Props extends DotEditorProps {
  bar: ReactNode;
  onRetake: () => void;
  onConfirm: () => void;
}

export function DotsStep({ bar, onRetake, onConfirm, ...editor }: Props): ReactElement {
  const { t } = useTranslation();
  const ask = useConfirm();
  // Dots pass through odd places on their way, so nothing is said until she confirms.
  const [refused, setRefused] = useState(false);
  const problem = findDotProblem(editor.view, editor.landmarks, editor.photo);
  if (refused && !problem) {
    setRefused(false);
  }

  const confirm = async (): Promise<void> => {
    const untouched = untouchedMeasures(editor.view, editor.landmarks, editor.photo);
    const subject = untouched.length === 1 ? untouched[0] : 'all';
    const question = {
      title: t(`posture.dots.untouched.${subject}`),
      ...t('posture.dots.untouched.question', { returnObjects: true }),
    };
    if (untouched.length === 0 || (await ask(question))) {
      onConfirm();
    }
  };

  const footer = (
    <>
      {refused && problem && (
        <Notice
          error
          message={t(`posture.measures.${problem.measure}.${problem.kind}`)}
        />
      )}
      <Row wrap>
        <Button variant="text" label={t('posture.retake')} onPress={onRetake} />
        <Button
          label={t('posture.dots.confirm')}
          onPress={problem ? () => setRefused(true) : confirm}
          style={styles.confirm}
        />
      </Row>
    </>
  );
  return (
    <GestureHandlerRootView>
      <Screen bar={bar} footer={footer}>
        <DotEditor {...editor} />
      </Screen>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ confirm: { flexGrow: 1 } });
