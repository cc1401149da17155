import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { ColorPicker } from '../../components/ColorPicker';
import { LabeledField } from '../../components/forms/FieldLayout';
import { useField } from '../../components/forms/useField';
import type { PaintFormValues, PaintInput } from '../../domain/paintForm';

interface PaintColorCardProps {
  control: Control<PaintFormValues, unknown, PaintInput>;
}

export function PaintColorCard({ control }: PaintColorCardProps): ReactNode {
  const swatchField = useField<PaintFormValues, string>({ control, name: 'swatchHex' });
  const finish = useWatch({ control, name: 'finish' });
  return (
    <Card>
      <LabeledField label="Swatch colour">
        <ColorPicker
          hexText={swatchField.value}
          error={swatchField.error}
          finish={finish}
          onChange={swatchField.setValue}
        />
      </LabeledField>
    </Card>
  );
}
