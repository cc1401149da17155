import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useFontScale } from '../../components/useFontScale';
import { formatDate } from '../../domain/dates';
import { formatPhotoTitle, type ViewerPhoto } from '../../domain/gallery';
import { openSheet } from '../../stores/sheetStore';
import { COMPACT_MAX_FONT_SCALE, spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';

const NOTE_LINE_COUNT = 2;

/** Has the same height for every photo, because resizing the pager moves the photo. */
export function PhotoCaption({ photo }: { photo: ViewerPhoto }): ReactNode {
  const fontScale = useFontScale();
  const noteHeight = NOTE_LINE_COUNT * typography.small.lineHeight * fontScale + spacing.md;
  const { stage } = photo;
  const title = formatPhotoTitle(photo);

  function handleOpenNote(): void {
    openSheet({ title, renderContent: () => <AppText selectable>{stage?.note}</AppText> });
  }

  return (
    <View style={styles.caption}>
      <View style={styles.titleRow}>
        <AppText variant="subtitle" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
          {title}
        </AppText>
        {stage && (
          <AppText
            variant="small"
            color="onSurfaceSubtle"
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          >
            {formatDate(stage.date)}
          </AppText>
        )}
      </View>
      <View style={{ height: noteHeight }}>
        {stage?.note ? (
          <AppPressable
            accessibilityHint="Shows the whole note"
            onPress={handleOpenNote}
            style={styles.note}
          >
            <AppText variant="small" color="onSurfaceVariant" numberOfLines={NOTE_LINE_COUNT}>
              {stage.note}
            </AppText>
          </AppPressable>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  note: { flex: 1, paddingTop: spacing.xs },
});
