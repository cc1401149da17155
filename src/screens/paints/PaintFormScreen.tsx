import { type ReactNode, useEffect } from 'react';
import { Card, RowCard } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { PaintRow } from '../../components/PaintRow';
import { describePaintDeletion, formatPaintTitle, type Paint } from '../../domain/paint';
import { createPaintFormValues, paintFormSchema, toPaintFormValues } from '../../domain/paintForm';
import { useOperation } from '../../hooks/useOperation';
import { usePaint, usePaintUsage } from '../../hooks/usePaints';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import type { RootScreenProps } from '../../navigation/types';
import { deletePaint } from '../../operations/paintOperations';
import { deselectPaint, selectPaint } from '../../stores/paintSelectionStore';
import { showRecordSuccess } from '../../stores/snackbarStore';
import { PaintColorCard } from './PaintColorCard';
import { PaintIdentityCard } from './PaintIdentityCard';
import { PaintStockCard } from './PaintStockCard';
import { useSavePaint } from './useSavePaint';

function PaintForm({ navigation, route }: RootScreenProps<'PaintForm'>): ReactNode {
  const { paintId, initialName = '', isWishlisted = false, shouldSelect = false } = route.params;
  const editedPaint = usePaint(paintId);
  const usage = usePaintUsage(paintId);
  const savePaint = useSavePaint(paintId, handleOpenDuplicate);
  const runDeletePaint = useOperation(deletePaint);

  const savedValues = editedPaint
    ? toPaintFormValues(editedPaint)
    : { ...createPaintFormValues(isWishlisted), name: initialName };
  const form = useSchemaForm(paintFormSchema, savedValues);
  const { reset } = form;

  // Undo, or a second form above this one, can change the paint while this form is open.
  useEffect(() => {
    if (editedPaint) {
      reset(toPaintFormValues(editedPaint), { keepDirtyValues: true });
    }
  }, [editedPaint, reset]);

  /** The duplicate replaces a new paint. It opens above an edited paint, which keeps its changes. */
  function handleOpenDuplicate(duplicatePaint: Paint): void {
    if (paintId) {
      navigation.push('PaintForm', { paintId: duplicatePaint.id });
      return;
    }
    if (shouldSelect) {
      selectPaint(duplicatePaint.id);
    }
    navigation.replaceParams({ paintId: duplicatePaint.id });
  }

  function reportSavedPaint(paint: Paint): void {
    if (shouldSelect) {
      selectPaint(paint.id);
    }
    showRecordSuccess(formatPaintTitle(paint), 'saved');
  }

  function handleSaved(paint: Paint): void {
    reportSavedPaint(paint);
    navigation.goBack();
  }

  function handleAddAnother(paint: Paint): void {
    reportSavedPaint(paint);
    form.reset({ ...createPaintFormValues(isWishlisted), brand: paint.brand, type: paint.type });
  }

  async function handleDelete(paint: Paint): ReturnType<typeof runDeletePaint> {
    const result = await runDeletePaint(paint.id);
    if (result.isSuccess) {
      deselectPaint(paint.id);
    }
    return result;
  }

  return (
    <FormScreen
      form={form}
      title={paintId ? 'Edit paint' : 'New paint'}
      subtitle={editedPaint ? formatPaintTitle(editedPaint) : undefined}
      saveLabel="Save paint"
      onSave={savePaint}
      onSaved={handleSaved}
      onAddAnother={paintId ? undefined : handleAddAnother}
      deleteAction={
        editedPaint && usage
          ? {
              recordNoun: 'paint',
              recordName: formatPaintTitle(editedPaint),
              message: describePaintDeletion(usage),
              onDelete: () => handleDelete(editedPaint),
            }
          : undefined
      }
    >
      {editedPaint && (
        <RowCard>
          <PaintRow
            paint={editedPaint}
            aria-label="Find a substitute"
            title="Find a substitute"
            subtitle="From the paints you own"
            hasChevron
            onPress={() =>
              navigation.navigate('ColorMatch', { substitutedPaintId: editedPaint.id })
            }
          />
        </RowCard>
      )}
      {/* Most edits change the stock, so an existing paint shows it first. */}
      {paintId ? <PaintStockCard control={form.control} isNewPaint={false} /> : null}
      <PaintIdentityCard form={form} editedPaintId={paintId} />
      <PaintColorCard control={form.control} />
      {paintId ? null : <PaintStockCard control={form.control} isNewPaint />}
      <Card>
        <TextField
          control={form.control}
          name="notes"
          label="Notes"
          placeholder="How it sprays, where it is stored…"
          multiline
        />
      </Card>
    </FormScreen>
  );
}

/** The key mounts a new form when `paintId` changes, without the question about discarding. */
export function PaintFormScreen(props: RootScreenProps<'PaintForm'>): ReactNode {
  const { paintId } = props.route.params;
  const paint = usePaint(paintId);
  if (paintId && !paint) {
    return (
      <Screen header={<StackHeader title="Paint" />}>
        <EmptyState
          icon="color-palette-outline"
          title="Paint deleted"
          message="This paint is no longer in your cabinet."
        />
      </Screen>
    );
  }
  return <PaintForm key={paintId} {...props} />;
}
