import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../context/ThemeContext';
import { removeSheet, type SheetState } from '../../stores/sheetStore';
import { radius, spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';

const ANIMATION_CONFIG = { duration: 220 };

export function Sheet({ sheet }: { sheet: SheetState }): ReactNode {
  const { id, title, content, isOpen, isDismissible, dismiss } = sheet;
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const sheetRef = useRef<BottomSheet>(null);
  const isExpandedRef = useRef(false);

  useEffect(() => {
    if (isOpen) {
      return;
    }
    // The library ignores a close request that arrives before its layout, so such a sheet unmounts.
    if (isExpandedRef.current) {
      sheetRef.current?.forceClose();
    } else {
      removeSheet(id);
    }
  }, [id, isOpen]);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      if (isDismissible) {
        dismiss();
      }
      return true;
    });
    return () => subscription.remove();
  }, [dismiss, isDismissible]);

  const renderBackdrop = useCallback(
    (props: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        pressBehavior={isDismissible ? 'close' : 'none'}
      />
    ),
    [isDismissible],
  );

  function handleChange(index: number): void {
    isExpandedRef.current = index === 0;
  }

  function handleClose(): void {
    dismiss();
    removeSheet(id);
  }

  return (
    <View aria-hidden={!isOpen} style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}>
      <BottomSheet
        ref={sheetRef}
        // The default merges the content into one accessibility element, which hides its controls.
        accessible={false}
        animationConfigs={ANIMATION_CONFIG}
        topInset={insets.top + spacing.xl}
        enablePanDownToClose={isDismissible}
        backdropComponent={renderBackdrop}
        backgroundStyle={[styles.background, { backgroundColor: colors.surface }]}
        handleIndicatorStyle={[styles.handle, { backgroundColor: colors.outlineStrong }]}
        onChange={handleChange}
        onClose={handleClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
          >
            <View style={styles.titleRow}>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
              {isDismissible && (
                <IconButton icon="close" label="Close" iconSize={22} onPress={dismiss} />
              )}
            </View>
            {content}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'box-only' },
  background: {
    borderRadius: 0,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  handle: { width: 36 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    marginRight: -spacing.md,
    marginBottom: -spacing.sm,
  },
  title: { flex: 1, paddingVertical: 9 },
});
