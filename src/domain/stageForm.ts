import * as z from 'zod';
import { calendarDateSchema, photoFileSchema, stageNoteSchema } from './fieldSchemas';
import { STAGE_TYPES } from './stage';

export const stageFormSchema = z.object({
  type: z.enum(STAGE_TYPES),
  date: calendarDateSchema,
  note: stageNoteSchema,
  photos: z.array(photoFileSchema),
});

export type StageFormValues = z.input<typeof stageFormSchema>;
export type StageInput = z.output<typeof stageFormSchema>;
