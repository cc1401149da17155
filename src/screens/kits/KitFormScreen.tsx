import { type ReactNode, useState } from 'react';
import { Card } from '../../components/Card';
import { ComboField } from '../../components/forms/ComboField';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldLayout';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useServices } from '../../context/DependenciesContext';
import { createKitFormSchema, EMPTY_KIT_FORM_VALUES, toKitFormValues } from '../../domain/kitForm';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormPhotos } from '../../hooks/useFormPhotos';
import { useKit, useKitSuggestions } from '../../hooks/useKits';
import { useOperation } from '../../hooks/useOperation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/types';
import { saveKit } from '../../operations/kitOperations';
import { showRecordSuccess } from '../../stores/snackbarStore';
import { CoverCard } from './CoverCard';
import { DuplicateKitNotice } from './DuplicateKitNotice';
import { KitProgressFields } from './KitProgressFields';

export function KitFormScreen({ navigation, route }: RootScreenProps<'KitForm'>): ReactNode {
  const { kitId: editedKitId, initialName = '', recipeId, draftValues } = route.params;
  const { generateId } = useServices();
  // A new kit has its id before the save, so that it never shows up as its own duplicate.
  const [kitId, setKitId] = useState(() => editedKitId ?? generateId());
  const editedKit = useKit(editedKitId);
  const { currencySymbol } = useSettings();
  const { grades, scales } = useKitSuggestions();
  const runSaveKit = useOperation(saveKit);

  const savedValues = editedKit
    ? toKitFormValues(editedKit)
    : { ...EMPTY_KIT_FORM_VALUES, name: initialName };
  const form = useSchemaForm(createKitFormSchema(currencySymbol), savedValues, draftValues);
  const { control } = form;
  const draft = useFormDraft(() => ({ form: 'kit', kitId: editedKitId, values: form.getValues() }));
  const formPhotos = useFormPhotos({
    control,
    name: 'photos',
    maxCount: 1,
    draft,
    isRestored: draftValues !== undefined,
  });

  function handleSaved(): void {
    if (editedKitId) {
      navigation.goBack();
    } else if (recipeId) {
      navigation.replace('StageForm', { kitId, recipeId });
    } else {
      navigation.replace('KitDetail', { kitId });
    }
  }

  function handleAddAnother(): void {
    const { name, grade, scale } = form.getValues();
    showRecordSuccess(name.trim(), 'saved');
    setKitId(generateId());
    form.reset({ ...EMPTY_KIT_FORM_VALUES, grade, scale });
  }

  return (
    <FormScreen
      form={form}
      title={editedKitId ? 'Edit kit' : 'New kit'}
      saveLabel="Save kit"
      isBusy={formPhotos.progress !== null}
      onSave={(input) => runSaveKit(kitId, input)}
      onSaved={handleSaved}
      onAddAnother={editedKitId || recipeId ? undefined : handleAddAnother}
      onDiscard={draft.discard}
    >
      <CoverCard formPhotos={formPhotos} />
      <Card>
        <TextField
          control={control}
          name="name"
          label="Name"
          placeholder="As written on the box"
          autoCapitalize="words"
          autoCorrect={false}
        />
        <DuplicateKitNotice control={control} editedKitId={kitId} onBeforeLeave={draft.persist} />
        <FieldRow>
          <ComboField
            control={control}
            name="grade"
            label="Grade"
            suggestions={grades}
            placeholder="RE/100"
          />
          <ComboField
            control={control}
            name="scale"
            label="Scale"
            suggestions={scales}
            placeholder="1/35"
          />
        </FieldRow>
        <TextField control={control} name="series" label="Series" autoCapitalize="words" />
      </Card>
      <Card>
        <FieldRow>
          <TextField
            control={control}
            name="price"
            label="Price"
            prefix={currencySymbol}
            keyboardType="decimal-pad"
          />
          <DateField control={control} name="purchaseDate" label="Purchase date" isOptional />
        </FieldRow>
        <KitProgressFields form={form} />
      </Card>
      <Card>
        <TextField
          control={control}
          name="notes"
          label="Notes"
          placeholder="Where it is stored, plans for the build…"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
