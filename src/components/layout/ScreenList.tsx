import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { OVERLAY_CLEARANCE, spacing } from '../../theme/metrics';

interface ScreenListProps<Item> extends FlashListProps<Item> {
  /** The list scrolls to the top when this value changes. Pass the active filter. */
  scrollResetKey?: unknown;
}

/** A virtualized list with the screen margins. */
export function ScreenList<Item>({
  scrollResetKey,
  contentContainerStyle,
  ...listProps
}: ScreenListProps<Item>): ReactNode {
  const listRef = useRef<FlashListRef<Item>>(null);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      onEndReachedThreshold={2}
      // By default FlashList anchors the first visible row, which hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={StyleSheet.flatten([styles.content, contentContainerStyle])}
      {...listProps}
    />
  );
}

/** Search and filter controls that stay above a `ScreenList`. */
export function ListControls({ children }: { children: ReactNode }): ReactNode {
  return <View style={styles.controls}>{children}</View>;
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: OVERLAY_CLEARANCE },
  controls: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
