import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { CsvImportButton } from '../csvImport/CsvImportControls';

export function EmptyCabinet({ onAddPaint }: { onAddPaint: () => void }): ReactNode {
  return (
    <EmptyState
      icon="color-palette-outline"
      title="Cabinet is empty"
      message="Add the paints on your shelf, and you will always know what is running low."
    >
      <Button label="Add paint" icon="add" onPress={onAddPaint} />
      <CsvImportButton recordType="paints" />
    </EmptyState>
  );
}
