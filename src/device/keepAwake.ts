import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

export function setKeepAwake(isEnabled: boolean): Promise<void> {
  return isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake();
}
