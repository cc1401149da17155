import type { InitialState } from '@react-navigation/native';
import type { Draft } from '../domain/draft';
import type { RootStackParamList } from './types';

type RootRoute = {
  [Name in keyof RootStackParamList]: { name: Name; params?: RootStackParamList[Name] };
}[keyof RootStackParamList];

/** Returns the stack that reopens `draft`: the tabs, the kit's detail screen if any, and the form. */
export function createDraftState(draft: Draft): InitialState {
  const routes: RootRoute[] = [{ name: 'Tabs' }];
  if (draft.kitId) {
    routes.push({ name: 'KitDetail', params: { kitId: draft.kitId } });
  }
  if (draft.form === 'kit') {
    routes.push({ name: 'KitForm', params: { kitId: draft.kitId, draftValues: draft.values } });
  } else {
    const { kitId, stageId, values } = draft;
    routes.push({ name: 'StageForm', params: { kitId, stageId, draftValues: values } });
  }
  return { routes, index: routes.length - 1 };
}
