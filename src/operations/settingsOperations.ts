import { updateSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';
import type { OperationContext } from './operationContext';

export function changeSettings({ database }: OperationContext, changes: Partial<Settings>): void {
  updateSettings(database, changes);
}
