/** A small scrolling area that says so while there is more below. */
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { corners, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';
import { Icon, Row, Text } from '../ui';

/** Less than this out of sight is only a line's spacing. */
const SLACK = 6;

export function HintedScroll({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const extent = useRef({ frame: Infinity, content: 0, offset: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measured(changes: Partial<typeof extent.current>): void {
    const { frame, content, offset } = Object.assign(extent.current, changes);
    setHasMore(content - frame - offset > SLACK);
  }

  return (
    <View style={styles.area}>
      <ScrollView
        tabIndex={0}
        scrollEventThrottle={100}
        contentContainerStyle={styles.content}
        onLayout={({ nativeEvent }) => measured({ frame: nativeEvent.layout.height })}
        onContentSizeChange={(_, content) => measured({ content })}
        onScroll={({ nativeEvent }) => measured({ offset: nativeEvent.contentOffset.y })}
      >
        {children}
      </ScrollView>
      {hasMore && (
        <View aria-hidden style={styles.edge}>
          <Row gap="xs" style={styles.hint}>
            <Text preset="small" tone="textSecondary" maxScale={1}>
              {t('player.moreBelow')}
            </Text>
            <Icon name="chevron-down" size={16} color="textSecondary" />
          </Row>
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  area: { flex: 1, marginBottom: spacing.xs },
  content: { gap: spacing.sm },
  edge: {
    position: 'absolute',
    bottom: -1,
    width: '100%',
    height: 1,
    alignItems: 'flex-end',
    justifyContent: 'center',
    pointerEvents: 'none',
    backgroundColor: colors.divider,
  },
  hint: {
    height: 20,
    paddingHorizontal: spacing.sm,
    borderRadius: corners.pill,
    backgroundColor: colors.muted,
  },
}));
