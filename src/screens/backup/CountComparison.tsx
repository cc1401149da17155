import { type ComponentProps, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import type { CollectionCounts } from '../../database/collectionRepository';
import type { Collection } from '../../domain/collection';
import { formatInteger } from '../../domain/textFormat';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/metrics';
import { SheetPanel } from './SheetPanel';

const ROWS: { tableName: keyof CollectionCounts; label: string }[] = [
  { tableName: 'kits', label: 'Kits' },
  { tableName: 'paints', label: 'Paints' },
  { tableName: 'recipes', label: 'Recipes' },
  { tableName: 'photos', label: 'Photos' },
];

function Cell({ style, ...textProps }: ComponentProps<typeof AppText>): ReactNode {
  return (
    <AppText
      {...textProps}
      maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      style={[styles.cell, style]}
    />
  );
}

interface CountComparisonProps {
  currentCounts: CollectionCounts;
  backup: Collection;
}

export function CountComparison({ currentCounts, backup }: CountComparisonProps): ReactNode {
  return (
    <SheetPanel>
      <View aria-hidden style={styles.row}>
        <Cell variant="overline" color="onSurfaceSubtle">
          Now
        </Cell>
        <Cell variant="overline" color="onSurfaceSubtle">
          Backup
        </Cell>
      </View>
      {ROWS.map(({ tableName, label }) => {
        const currentCount = formatInteger(currentCounts[tableName]);
        const backupCount = formatInteger(backup[tableName].length);
        return (
          <Fragment key={tableName}>
            <Divider />
            <View
              accessible
              aria-label={`${label}: ${currentCount} now, ${backupCount} in the backup`}
              style={styles.row}
            >
              <Cell style={styles.label}>{label}</Cell>
              <Cell isTabular>{currentCount}</Cell>
              <Cell isTabular variant="bodyStrong">
                {backupCount}
              </Cell>
            </View>
          </Fragment>
        );
      })}
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingVertical: 10,
  },
  cell: { width: '28%', textAlign: 'right' },
  label: { flexGrow: 1, textAlign: 'left' },
});
