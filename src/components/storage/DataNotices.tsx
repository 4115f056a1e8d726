/** Tells her once of anything that happened to her data, one thing at a time. */
import type { TFunction } from 'i18next';
import uniq from 'lodash-es/uniq';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useAppNavigation } from '../../hooks/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '../../hooks/store/useStore';
import { sentenceList } from '../../i18n/format/lists';
import { noticeRead, type DataNotice } from '../../store/slices/dataNoticesSlice';
import { selectAccountId } from '../../store/sync/selectors';
import { Button, Notice, Row } from '../ui';

function messageOf(notice: DataNotice, isSignedIn: boolean, t: TFunction): string {
  switch (notice.kind) {
    case 'routineKept':
      return t(`storage.notices.routineKept.${notice.otherPhone}`, {
        title: notice.title,
      });
    case 'damaged': {
      const things = Object.entries(notice.lost).map(([slice, count]) =>
        t(`storage.notices.lost.${slice}`, t('storage.notices.lost.other'), { count })
      );
      const missing = t('storage.notices.damaged', {
        things: sentenceList(uniq(things)),
      });
      return isSignedIn ? `${missing} ${t('storage.notices.comesBack')}` : missing;
    }
    default:
      return t(`storage.notices.${notice.kind}`);
  }
}

/** For onboarding, which would otherwise look as if everything had gone. */
export function DamageNotice(): ReactNode {
  const { t } = useTranslation();
  const notice = useAppSelector((state) =>
    state.dataNotices.find(({ kind }) => kind === 'damaged')
  );
  const isSignedIn = useAppSelector(selectAccountId) !== null;
  return notice && <Notice message={messageOf(notice, isSignedIn, t)} />;
}

/** `otherwise` waits its turn, so that Today never has two things to say. */
export function DataNotices({ otherwise }: { otherwise?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const notice = useAppSelector((state) => state.dataNotices.at(0));
  const isSignedIn = useAppSelector(selectAccountId) !== null;
  if (!notice) {
    return otherwise;
  }
  const offersSignIn = notice.kind === 'backupStopped';
  return (
    <Notice message={messageOf(notice, isSignedIn, t)}>
      <Row wrap gap="xs" style={styles.actions}>
        <Button
          variant="text"
          label={t(offersSignIn ? 'storage.notices.later' : 'storage.notices.read')}
          onPress={() => dispatch(noticeRead())}
        />
        {offersSignIn && (
          <Button
            variant="text"
            label={t('storage.notices.signIn')}
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </Row>
    </Notice>
  );
}

const styles = StyleSheet.create({ actions: { justifyContent: 'flex-end' } });
