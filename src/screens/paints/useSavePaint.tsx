import { PaintRow } from '../../components/PaintRow';
import { showDialog } from '../../components/sheets/showDialog';
import type { Paint } from '../../domain/paint';
import type { PaintInput } from '../../domain/paintForm';
import { useOperation } from '../../hooks/useOperation';
import type { OperationResult } from '../../operations/operationContext';
import { savePaint, savePaintIfUnique } from '../../operations/paintOperations';
import { QuantityBar } from './QuantityBar';

function showDuplicateWarning(duplicatePaint: Paint): Promise<'open' | 'save' | null> {
  return showDialog({
    title: 'You already have this paint',
    details: <PaintRow paint={duplicatePaint} trailing={<QuantityBar paint={duplicatePaint} />} />,
    actions: [
      { value: 'open', label: 'Open it' },
      { value: 'save', label: 'Save anyway', variant: 'outlined' },
    ],
  });
}

/** Returns the paint form's save function, which asks before it adds a duplicate. */
export function useSavePaint(
  paintId: string | undefined,
  onOpenDuplicate: (duplicatePaint: Paint) => void,
): (input: PaintInput) => Promise<OperationResult<Paint>> {
  const runSavePaintIfUnique = useOperation(savePaintIfUnique);
  const runSavePaint = useOperation(savePaint);

  return async (input) => {
    const result = await runSavePaintIfUnique(input, paintId);
    if (!result.isSuccess) {
      return result;
    }
    if ('savedPaint' in result.value) {
      return { isSuccess: true, value: result.value.savedPaint };
    }

    const { duplicatePaint } = result.value;
    const action = await showDuplicateWarning(duplicatePaint);
    if (action === 'save') {
      return runSavePaint(input, paintId);
    }
    if (action === 'open') {
      onOpenDuplicate(duplicatePaint);
    }
    return { isSuccess: false };
  };
}
