/** A list that draws only the rows in view. */
import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type RefAttributes, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList throws when a row's layout is reported after the list has shrunk past that row
 * (Shopify/flash-list#2291), so a late report goes to the row's present handler, or to none.
 */
function Cell({ onLayout, ...rest }: ViewProps): ReactElement {
  const present = useRef(onLayout);
  useLayoutEffect(() => {
    present.current = onLayout;
    return () => {
      present.current = undefined;
    };
  }, [onLayout]);
  return <View {...rest} onLayout={(event) => present.current?.(event)} />;
}

export function LongList<Entry>(
  props: FlashListProps<Entry> & RefAttributes<FlashListRef<Entry>>
): ReactElement {
  return (
    <FlashList
      CellRendererComponent={Cell}
      // About one row beyond the screen: each is drawn again when a filter changes.
      drawDistance={120}
      keyboardShouldPersistTaps="handled"
      // It would hold the old first row in place, and hide new ones above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}
