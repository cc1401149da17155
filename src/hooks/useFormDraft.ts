import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { AppState, type AppStateStatus } from 'react-native';
import type { Draft } from '../domain/draft';
import type { PhotoFile } from '../domain/photo';
import { discardDraft, persistDraft } from '../operations/draftOperations';
import { useOperation } from './useOperation';

export interface FormDraft {
  /** Returns the form's photos at the time of the call, which can be later than the last render. */
  getPhotos: () => PhotoFile[];
  persist: () => void;
  /** Deletes the draft and the files of the form's unsaved photos. */
  discard: () => void;
}

/** Keeps a form across process death. The draft is also persisted when the app leaves the foreground. */
export function useFormDraft(createDraft: () => Draft): FormDraft {
  const navigation = useNavigation();
  const runPersistDraft = useOperation(persistDraft);
  const runDiscardDraft = useOperation(discardDraft);

  const handleAppStateChange = useEffectEvent((appState: AppStateStatus) => {
    if (appState === 'background' && navigation.isFocused()) {
      void runPersistDraft(createDraft());
    }
  });

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      handleAppStateChange(state),
    );
    return () => subscription.remove();
  }, []);

  const getPhotos = (): PhotoFile[] => createDraft().values.photos;
  return {
    getPhotos,
    persist: () => runPersistDraft(createDraft()),
    discard: () => runDiscardDraft(getPhotos()),
  };
}
