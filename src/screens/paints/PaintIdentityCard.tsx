import { type ReactNode, useEffect } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ComboField } from '../../components/forms/ComboField';
import { FieldRow } from '../../components/forms/FieldLayout';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { createOptions } from '../../components/sheets/chooseOption';
import {
  PAINT_FINISH_LABELS,
  PAINT_FINISHES,
  PAINT_TYPE_LABELS,
  PAINT_TYPES,
} from '../../domain/paint';
import type { PaintFormValues, PaintInput } from '../../domain/paintForm';
import { useBrandSuggestions } from '../../hooks/usePaints';

const TYPE_OPTIONS = createOptions(PAINT_TYPES, PAINT_TYPE_LABELS);
const FINISH_OPTIONS = createOptions(PAINT_FINISHES, PAINT_FINISH_LABELS);

interface PaintIdentityCardProps {
  form: UseFormReturn<PaintFormValues, unknown, PaintInput>;
  editedPaintId: string | undefined;
}

export function PaintIdentityCard({ form, editedPaintId }: PaintIdentityCardProps): ReactNode {
  const { control, clearErrors } = form;
  // A brand that only the edited paint uses is no suggestion, so it shows as editable text.
  const brands = useBrandSuggestions(editedPaintId);
  const hasCode = useWatch({ control, name: 'code' }).trim() !== '';

  // A code also resolves the error of `name`, but the form revalidates only the changed field.
  useEffect(() => {
    if (hasCode) {
      clearErrors('name');
    }
  }, [clearErrors, hasCode]);

  return (
    <Card>
      <FieldRow>
        <ComboField
          control={control}
          name="brand"
          label="Brand"
          suggestions={brands}
          placeholder="Maker or range"
        />
        <TextField
          control={control}
          name="code"
          label="Product code"
          placeholder="XF-1"
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </FieldRow>
      <TextField
        control={control}
        name="name"
        label="Colour name"
        placeholder="As written on the label"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <FieldRow>
        <SelectField control={control} name="type" label="Type" options={TYPE_OPTIONS} />
        <SelectField control={control} name="finish" label="Finish" options={FINISH_OPTIONS} />
      </FieldRow>
    </Card>
  );
}
