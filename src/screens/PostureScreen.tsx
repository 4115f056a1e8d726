/** The Posture tab: her latest measures, all her check-ins, and the way to a new one. */
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { CheckinRow } from '../components/posture/CheckinRow';
import { LatestCheckin } from '../components/posture/LatestCheckin';
import { PostureIntro } from '../components/posture/PostureIntro';
import { Button, Notice, Screen } from '../components/ui';
import { useAppNavigation } from '../hooks/navigation/useAppNavigation';
import { useAppSelector } from '../hooks/store/useStore';
import { toggleInPair } from '../services/posture/compare';
import { selectCheckins } from '../store/selectors/checkins';
import { contentColumn, spacing } from '../theme';

export function PostureScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const checkins = useAppSelector(selectCheckins);
  // Null unless she is choosing two to compare.
  const [chosen, setChosen] = useState<string[] | null>(null);

  function compare([first, second]: string[]): void {
    setChosen(null);
    navigation.navigate('CompareCheckins', { checkinIds: [first, second] });
  }
  const startComparing = (): void =>
    checkins.length === 2 ? compare(checkins.map(({ id }) => id)) : setChosen([]);

  const footer = chosen ? (
    <Button
      label={t('posture.compare.these')}
      disabled={chosen.length < 2}
      onPress={() => compare(chosen)}
    />
  ) : (
    <Button
      icon="camera-outline"
      label={t('posture.newCheckin')}
      onPress={() => navigation.navigate('NewCheckin')}
    />
  );

  return (
    <Screen
      tab
      scroll={false}
      title={t('common.tabs.Posture')}
      subtitle={chosen ? t('posture.compare.choose') : undefined}
      action={
        chosen && (
          <Button
            variant="text"
            label={t('common.cancel')}
            onPress={() => setChosen(null)}
          />
        )
      }
      footer={footer}
    >
      <FlatList
        tabIndex={0}
        data={checkins}
        extraData={chosen}
        // Each row decodes a photo, so few are drawn ahead.
        windowSize={5}
        contentContainerStyle={[contentColumn, styles.list]}
        ListHeaderComponent={
          checkins.length > 0 && !chosen ? (
            <LatestCheckin
              checkin={checkins[0]}
              onCompare={checkins.length > 1 ? startComparing : undefined}
            />
          ) : null
        }
        ListEmptyComponent={<PostureIntro />}
        ListFooterComponent={
          <Notice icon="shield-lock-outline" message={t('posture.private')} />
        }
        renderItem={({ item }) => (
          <CheckinRow
            checkin={item}
            checked={chosen?.includes(item.id)}
            onPress={() =>
              chosen
                ? setChosen(toggleInPair(chosen, item.id))
                : navigation.navigate('CheckinDetail', { checkinId: item.id })
            }
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md, paddingTop: spacing.xs, paddingBottom: spacing.xl },
});
