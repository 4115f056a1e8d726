/** A screen's frame: safe areas, keyboard, top bar, title, scrolling body and pinned action. */
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  type ScrollViewProps,
  View,
} from 'react-native';
import {
  type Edge,
  SafeAreaView,
  useSafeAreaFrame,
} from 'react-native-safe-area-context';

import { Row } from './Row';
import { Text } from './Text';
import { contentColumn, spacing } from '../../theme';
import { themedStyles } from '../../theme/useTheme';

const ABOVE_THE_TAB_BAR: Edge[] = ['top', 'left', 'right'];

interface Props {
  title?: string;
  subtitle?: string;
  /** One of the five tabs: a larger title, and the tab bar takes the bottom inset. */
  tab?: boolean;
  /** Pinned at the top: usually a BackButton, and perhaps an action at the far end. */
  bar?: ReactNode;
  /** Beside the title. */
  action?: ReactNode;
  /** Pinned at the bottom: the main action. */
  footer?: ReactNode;
  /** False for a list that scrolls itself. It gets the full width, and pads with `contentColumn`. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  scrollProps?: ScrollViewProps;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  tab,
  bar,
  action,
  footer,
  scroll = true,
  scrollRef,
  scrollProps,
  children,
}: Props): ReactElement {
  const styles = useStyles();
  // Above 0 while a warning stands over the screens.
  const { y: top } = useSafeAreaFrame();
  const heading = title !== undefined && (
    <View style={!bar && styles.topHeading}>
      <Row spread wrap>
        <Text
          role="heading"
          preset={tab ? 'display' : 'title'}
          maxScale={1.25}
          style={styles.title}
        >
          {title}
        </Text>
        {action}
      </Row>
      {subtitle ? (
        <Text tone="textSecondary" style={styles.subtitle}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );

  // Nested the other way round, the home bar's inset would stand empty above the keyboard.
  return (
    <SafeAreaView edges={tab ? ABOVE_THE_TAB_BAR : undefined} style={styles.screen}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={top}
        style={styles.screen}
      >
        {bar ? (
          <Row spread style={[contentColumn, styles.bar]}>
            {bar}
          </Row>
        ) : null}
        {scroll ? (
          <ScrollView
            {...scrollProps}
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[contentColumn, styles.body]}
          >
            {heading}
            {children}
          </ScrollView>
        ) : (
          <View style={styles.screen}>
            {heading && (
              <View style={[contentColumn, styles.listHeading]}>{heading}</View>
            )}
            {children}
          </View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[contentColumn, styles.actions]}>{footer}</View>
          </View>
        ) : null}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.ground },
  bar: { minHeight: 56, paddingHorizontal: spacing.md },
  topHeading: { paddingTop: spacing.xl },
  listHeading: { paddingBottom: spacing.sm },
  title: { flexShrink: 1, maxWidth: '100%' },
  subtitle: { marginTop: spacing.xs },
  body: { flexGrow: 1, gap: spacing.md, paddingBottom: spacing.xl },
  footer: { borderTopWidth: 1, borderColor: colors.divider },
  actions: { gap: spacing.xs, paddingVertical: spacing.md },
}));
