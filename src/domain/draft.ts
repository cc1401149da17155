import type { KitFormValues } from './kitForm';
import type { StageFormValues } from './stageForm';

/** An open form, persisted because the OS can kill the app behind the camera or system settings. */
export type Draft =
  | { form: 'kit'; kitId?: string; values: KitFormValues }
  | { form: 'stage'; kitId: string; stageId?: string; values: StageFormValues };
