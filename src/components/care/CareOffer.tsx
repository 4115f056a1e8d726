/** One line on Today that asks what to go easy on, and every three months whether that still applies. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CareSheet } from './CareSheet';
import { useClockValue } from '../../hooks/device/useClock';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { careQuestionDue } from '../../services/care/question';
import { careDismissed } from '../../store/slices/careSlice';
import { answerCare } from '../../store/thunks/care';
import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Icon, IconButton, Row, RowText, Touchable } from '../ui';

export function CareOffer(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const care = useAppSelector((state) => state.care);
  const due = useClockValue((clock) => careQuestionDue(care, clock.now()));
  const [asking, setAsking] = useState(false);
  return (
    <>
      {due !== 'none' && (
        <Row gap="xs" style={styles.offer}>
          <Touchable onPress={() => setAsking(true)} style={styles.question}>
            <Icon name="hand-heart-outline" size={22} color="primary" />
            {due === 'first' ? (
              <RowText title={t('care.question')} color="primary" />
            ) : (
              <RowText
                title={t('care.title')}
                detail={t('care.review.question')}
                color="primary"
              />
            )}
          </Touchable>
          {due === 'first' ? (
            <IconButton
              icon="close"
              label={t('care.dismiss')}
              onPress={() => dispatch(careDismissed())}
            />
          ) : (
            <IconButton
              icon="check"
              label={t('care.review.confirm')}
              onPress={() => dispatch(answerCare(care.concerns))}
            />
          )}
        </Row>
      )}
      {asking && <CareSheet onClose={() => setAsking(false)} />}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  offer: {
    paddingLeft: spacing.md,
    borderRadius: corners.md,
    backgroundColor: colors.primarySoft,
  },
  question: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
}));
