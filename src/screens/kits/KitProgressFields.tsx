import type { ReactNode } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldLayout';
import { SelectField } from '../../components/forms/SelectField';
import { useServices } from '../../context/DependenciesContext';
import { toCalendarDate } from '../../domain/dates';
import type { KitStatus } from '../../domain/kit';
import type { KitFormValues, KitInput } from '../../domain/kitForm';
import { KIT_STATUS_OPTIONS } from './kitStatusOptions';

/** The date that each status fills with today if it is empty. */
const STATUS_DATE_FIELDS: Partial<Record<KitStatus, 'startedDate' | 'completedDate'>> = {
  in_progress: 'startedDate',
  completed: 'completedDate',
};

interface KitProgressFieldsProps {
  form: UseFormReturn<KitFormValues, unknown, KitInput>;
}

export function KitProgressFields({ form }: KitProgressFieldsProps): ReactNode {
  const { control } = form;
  const { getCurrentTime } = useServices();
  const [status, startedDate] = useWatch({ control, name: ['status', 'startedDate'] });

  function handleStatusChange(nextStatus: KitStatus): void {
    const fieldName = STATUS_DATE_FIELDS[nextStatus];
    if (fieldName && form.getValues(fieldName) === null) {
      form.setValue(fieldName, toCalendarDate(getCurrentTime()), { shouldDirty: true });
    }
  }

  return (
    <>
      <SelectField
        control={control}
        name="status"
        label="Status"
        options={KIT_STATUS_OPTIONS}
        onChange={handleStatusChange}
      />
      {(status !== 'unopened' || startedDate !== null) && (
        <FieldRow>
          <DateField control={control} name="startedDate" label="Started date" isOptional />
          {status === 'completed' && (
            <DateField control={control} name="completedDate" label="Completed date" isOptional />
          )}
        </FieldRow>
      )}
    </>
  );
}
