import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { ChipField } from '../../components/forms/ChipField';
import { DateField } from '../../components/forms/DateField';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { createOptions } from '../../components/sheets/chooseOption';
import { requestConfirmation } from '../../components/sheets/showDialog';
import { useServices } from '../../context/DependenciesContext';
import { toCalendarDate } from '../../domain/dates';
import { MAX_STAGE_PHOTO_COUNT, STAGE_TYPE_LABELS, STAGE_TYPES } from '../../domain/stage';
import { createStageFormValues, stageFormSchema, toStageFormValues } from '../../domain/stageForm';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useFormPhotos } from '../../hooks/useFormPhotos';
import { useChangeKitStatus, useKit } from '../../hooks/useKits';
import { useOperation } from '../../hooks/useOperation';
import { useRecipe } from '../../hooks/useRecipes';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useStage } from '../../hooks/useStages';
import type { RootScreenProps } from '../../navigation/types';
import { deleteStage, type SavedStage, saveStage } from '../../operations/stageOperations';
import { StagePaintsCard } from './StagePaintsCard';
import { StagePhotosCard } from './StagePhotosCard';

const STAGE_TYPE_OPTIONS = createOptions(STAGE_TYPES, STAGE_TYPE_LABELS);

export function StageFormScreen({ navigation, route }: RootScreenProps<'StageForm'>): ReactNode {
  const { kitId, stageId, recipeId, draftValues } = route.params;
  const { getCurrentTime } = useServices();
  const kit = useKit(kitId);
  const stage = useStage(stageId);
  const recipe = useRecipe(recipeId);
  const runSaveStage = useOperation(saveStage);
  const runDeleteStage = useOperation(deleteStage);
  const changeKitStatus = useChangeKitStatus();

  const savedValues = stage
    ? toStageFormValues(stage)
    : createStageFormValues(toCalendarDate(getCurrentTime()), recipe);
  const form = useSchemaForm(stageFormSchema, savedValues, draftValues);
  const { control } = form;
  const draft = useFormDraft(() => ({ form: 'stage', kitId, stageId, values: form.getValues() }));
  const formPhotos = useFormPhotos({
    control,
    name: 'photos',
    maxCount: MAX_STAGE_PHOTO_COUNT,
    draft,
    isRestored: draftValues !== undefined,
  });

  function openKitDetail(): void {
    const kitRoute = navigation.getState().routes.findLast(({ name }) => name === 'KitDetail');
    if (kitRoute?.params && 'kitId' in kitRoute.params && kitRoute.params.kitId === kitId) {
      navigation.popTo('KitDetail', { kitId });
    } else {
      // Opened from a recipe, with no KitDetail lower in the stack or with that of another kit.
      navigation.replace('KitDetail', { kitId });
    }
  }

  async function handleSaved({ isFirstStage }: SavedStage): Promise<void> {
    openKitDetail();
    if (!isFirstStage || kit?.status !== 'unopened') {
      return;
    }
    const isConfirmed = await requestConfirmation({
      title: 'Start this build?',
      message: `${kit.name} has its first stage but is still marked Unopened.`,
      confirmLabel: 'Switch to In progress',
      cancelLabel: 'Keep as Unopened',
    });
    if (isConfirmed) {
      await changeKitStatus(kit, 'in_progress');
    }
  }

  return (
    <FormScreen
      form={form}
      title={stageId ? 'Edit stage' : 'New stage'}
      subtitle={kit?.name}
      saveLabel="Save stage"
      isBusy={formPhotos.progress !== null}
      onSave={(input) => runSaveStage(input, { kitId, stageId })}
      onSaved={handleSaved}
      onDiscard={draft.discard}
      deleteAction={
        stageId
          ? {
              recordNoun: 'stage',
              recordName: 'Stage',
              message: 'Its note and photos are deleted too. This cannot be undone.',
              onDelete: () => runDeleteStage(stageId),
            }
          : undefined
      }
    >
      <ChipField
        control={control}
        name="type"
        label="Stage type"
        isLabelHidden
        options={STAGE_TYPE_OPTIONS}
      />
      <StagePhotosCard formPhotos={formPhotos} />
      <StagePaintsCard control={control} onOpenPicker={draft.persist} />
      <Card>
        <DateField control={control} name="date" label="Date" />
        <TextField
          control={control}
          name="note"
          label="Note"
          placeholder="What you did, and what to do differently next time"
          multiline
        />
      </Card>
    </FormScreen>
  );
}
