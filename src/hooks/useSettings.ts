import { getSettings } from '../database/settingsRepository';
import type { Settings } from '../domain/settings';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useSettings(): Settings {
  return useDatabaseQuery(['settings'], getSettings);
}
