/** A photo from the private folder, or a sign that it can no longer be opened. */
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDevice } from '../../hooks/device/useDevice';
import { spacing } from '../../theme';
import type { PostureCheckin, PostureView } from '../../types/posture';
import { Text, Icon } from '../ui';
import { PrivateImage } from './PrivateImage';

interface Props {
  checkin: PostureCheckin;
  view: PostureView;
  thumbnail?: boolean;
}

export function KeptImage({ checkin, view, thumbnail }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { files } = useDevice().photos;
  const name = checkin[`${view}PhotoPath`];
  const [opened, setOpened] = useState<{ name: string; uri?: string }>();

  useEffect(() => {
    files.uriOf(name).then(
      (uri) => setOpened({ name, uri }),
      () => setOpened({ name })
    );
  }, [files, name]);

  if (opened?.name !== name) {
    return null;
  }
  if (opened.uri) {
    return (
      <PrivateImage
        uri={opened.uri}
        cropped={thumbnail}
        mirrored={view === 'front' && checkin.frontMirrored}
        onError={() => setOpened({ name })}
      />
    );
  }
  return thumbnail ? (
    <View style={styles.sign}>
      <Icon name="image-off-outline" color="textSecondary" />
    </View>
  ) : (
    <Text preset="small" align="center" style={styles.message}>
      {t('posture.photoMissing')}
    </Text>
  );
}

const styles = StyleSheet.create({
  sign: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  message: { marginTop: 'auto', padding: spacing.sm },
});
