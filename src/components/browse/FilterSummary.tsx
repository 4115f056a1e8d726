/** Above the results: their count, the filters that the bar does not show, and what a filter hides. */
import pick from 'lodash-es/pick';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Filtering } from '../../hooks/browse/useFilters';
import { useAnnouncement } from '../../hooks/device/useAnnouncement';
import { type FilterName, NO_FILTERS } from '../../services/search/filters';
import { filterLabel, hiddenText } from '../../services/search/wording';
import { contentColumn, spacing } from '../../theme';
import { Button, Chip, Notice, Row, Text } from '../ui';

interface Props {
  filtering: Filtering;
  countText?: string;
}

export function FilterSummary({ filtering, countText }: Props): ReactElement {
  const { t } = useTranslation();
  const { filters, change, hidden, hiddenBy } = filtering;
  const offTheBar: FilterName[] =
    filters.place === 'no_floor' ? ['group', 'minutes'] : ['group', 'minutes', 'place'];
  const chosen = offTheBar.filter((name) => filters[name] !== NO_FILTERS[name]);
  const notice = hiddenText(filtering, filters);
  useAnnouncement(notice);

  return (
    <View style={[contentColumn, styles.summary]}>
      {(chosen.length > 0 || !!countText) && (
        <Row wrap>
          {chosen.map((name) => (
            <Chip
              key={name}
              checked
              label={filterLabel(name, filters)}
              onPress={() => change(pick(NO_FILTERS, name))}
            />
          ))}
          <Text preset="label" tone="textSecondary">
            {countText}
          </Text>
        </Row>
      )}
      {notice !== '' && (
        <Notice icon="eye-off-outline" message={notice}>
          <Button
            variant="text"
            label={t('browse.show', { count: hidden.length })}
            onPress={() => change(pick(NO_FILTERS, hiddenBy))}
          />
        </Notice>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.sm },
});
