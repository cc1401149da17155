import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { CsvRecordType } from '../csv/csvPreview';
import type { KitFormValues } from '../domain/kitForm';
import type { StageFormValues } from '../domain/stageForm';
import type { PickedDocument } from '../services/platformServices';

export type TabParamList = {
  Kits: undefined;
  Paints: undefined;
  Gallery: undefined;
  Stats: undefined;
};

/** A form creates a record if its id parameter is omitted. */
export type RootStackParamList = {
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  KitDetail: { kitId: string };
  /** With `recipeId`, saving continues to a new stage that uses the recipe. */
  KitForm: { kitId?: string; initialName?: string; recipeId?: string; draftValues?: KitFormValues };
  StageForm: { kitId: string; stageId?: string; recipeId?: string; draftValues?: StageFormValues };
  PaintForm: {
    paintId?: string;
    initialName?: string;
    isWishlisted?: boolean;
    shouldSelect?: boolean;
  };
  PaintPicker: undefined;
  KitPicker: { recipeId: string };
  CsvImport: { recordType: CsvRecordType; pickedDocument: PickedDocument };
  RecipeDetail: { recipeId: string };
  RecipeForm: { recipeId?: string; initialItems?: { paintId: string; parts: number }[] };
  ColorMatch: { substitutedPaintId?: string };
  PhotoViewer: { kitId: string; photoId?: string };
  ShareCard: { kitId: string };
  Settings: undefined;
  CurrencyForm: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Types useNavigation().
    interface RootParamList extends RootStackParamList {}
  }
}
