import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ReactNode, useState } from 'react';
import { SheetHost } from '../components/sheets/SheetHost';
import { useDependencies } from '../context/DependenciesContext';
import { useTheme } from '../context/ThemeContext';
import { findRestorableDraft } from '../operations/draftOperations';
import { ColorMatchScreen } from '../screens/colorMatch/ColorMatchScreen';
import { CsvImportScreen } from '../screens/csvImport/CsvImportScreen';
import { PhotoViewerScreen } from '../screens/gallery/PhotoViewerScreen';
import { ShareCardScreen } from '../screens/gallery/ShareCardScreen';
import { KitDetailScreen } from '../screens/kits/KitDetailScreen';
import { KitFormScreen } from '../screens/kits/KitFormScreen';
import { PaintFormScreen } from '../screens/paints/PaintFormScreen';
import { KitPickerScreen } from '../screens/recipes/KitPickerScreen';
import { PaintPickerScreen } from '../screens/recipes/PaintPickerScreen';
import { RecipeDetailScreen } from '../screens/recipes/RecipeDetailScreen';
import { RecipeFormScreen } from '../screens/recipes/RecipeFormScreen';
import { CurrencyFormScreen } from '../screens/settings/CurrencyFormScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { StageFormScreen } from '../screens/stages/StageFormScreen';
import { createDraftState } from './createDraftState';
import { renderScreenBoundary } from './renderScreenBoundary';
import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a swipe anywhere goes back, which conflicts with the color picker and the viewer.
  fullScreenGestureEnabled: false,
};

export function RootNavigator(): ReactNode {
  const dependencies = useDependencies();
  const { colorScheme } = useTheme();
  const [draft] = useState(() => findRestorableDraft(dependencies));

  return (
    <NavigationContainer
      theme={colorScheme === 'dark' ? DarkTheme : DefaultTheme}
      initialState={draft ? createDraftState(draft) : undefined}
    >
      <SheetHost>
        {/* Forms are pushed like other screens: on iOS a native modal would cover the sheet. */}
        <Stack.Navigator screenLayout={renderScreenBoundary} screenOptions={SCREEN_OPTIONS}>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="KitDetail" component={KitDetailScreen} />
          <Stack.Screen name="KitForm" component={KitFormScreen} />
          <Stack.Screen name="StageForm" component={StageFormScreen} />
          <Stack.Screen name="PaintForm" component={PaintFormScreen} />
          <Stack.Screen name="PaintPicker" component={PaintPickerScreen} />
          <Stack.Screen name="RecipeDetail" component={RecipeDetailScreen} />
          <Stack.Screen name="RecipeForm" component={RecipeFormScreen} />
          <Stack.Screen name="KitPicker" component={KitPickerScreen} />
          <Stack.Screen name="ColorMatch" component={ColorMatchScreen} />
          <Stack.Screen name="PhotoViewer" component={PhotoViewerScreen} />
          <Stack.Screen name="ShareCard" component={ShareCardScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="CurrencyForm" component={CurrencyFormScreen} />
          <Stack.Screen name="CsvImport" component={CsvImportScreen} />
        </Stack.Navigator>
      </SheetHost>
    </NavigationContainer>
  );
}
