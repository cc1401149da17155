import { memo, type ReactNode, useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { HeaderButton, StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PaintRow } from '../../components/PaintRow';
import { useGoBack } from '../../components/useGoBack';
import { EMPTY_PAINT_FILTER, type Paint } from '../../domain/paint';
import { usePaints } from '../../hooks/usePaints';
import type { RootScreenProps } from '../../navigation/types';
import {
  deselectPaint,
  finishPaintSelection,
  selectPaint,
  usePaintSelectionStore,
} from '../../stores/paintSelectionStore';
import { SearchableList } from './SearchableList';

const PaintOption = memo(function PaintOption({ paint }: { paint: Paint }): ReactNode {
  const isSelected = usePaintSelectionStore(({ paintIds }) => paintIds.includes(paint.id));
  return (
    <PaintRow
      role="checkbox"
      aria-checked={isSelected}
      paint={paint}
      trailing={
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          color={isSelected ? 'primary' : 'onSurfaceSubtle'}
          size={26}
        />
      }
      onPress={() => (isSelected ? deselectPaint(paint.id) : selectPaint(paint.id))}
    />
  );
});

export function PaintPickerScreen({ navigation }: RootScreenProps<'PaintPicker'>): ReactNode {
  const goBack = useGoBack();
  const [query, setQuery] = useState('');
  const paints = usePaints({ ...EMPTY_PAINT_FILTER, query });
  const selectedCount = usePaintSelectionStore(({ paintIds }) => paintIds.length);

  // Done, Back and the swipe gesture all keep the selection.
  useEffect(() => navigation.addListener('beforeRemove', finishPaintSelection), [navigation]);

  function handleAddPaint(): void {
    navigation.navigate('PaintForm', { shouldSelect: true, initialName: query.trim() });
  }

  if (paints.rows.length === 0 && query.trim() === '') {
    return (
      <Screen header={<StackHeader title="Choose paints" />}>
        <EmptyState
          icon="color-palette-outline"
          title="Cabinet is empty"
          message="Add your first paint now. What you have entered so far is kept."
        >
          <Button label="New paint" icon="add" onPress={handleAddPaint} />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <Screen
      header={
        <StackHeader title="Choose paints" subtitle={`${selectedCount} selected`}>
          <HeaderButton icon="add" label="New paint" onPress={handleAddPaint} />
        </StackHeader>
      }
      footer={<Button label="Done" onPress={goBack} />}
    >
      <SearchableList
        placeholder="Search code, name or brand"
        query={query}
        onQueryChange={setQuery}
        results={paints}
        renderRow={(paint) => <PaintOption paint={paint} />}
        noResultsTitle="No paints found"
        noResultsAction={
          <Button label="Add it to the cabinet" variant="outlined" onPress={handleAddPaint} />
        }
      />
    </Screen>
  );
}
