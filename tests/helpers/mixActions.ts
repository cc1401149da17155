import { openTab, pressButton, pressControl } from './userActions';

/** Toggles paints in the paint picker of the open stage or recipe form. */
export async function togglePaints(...paintTitles: string[]) {
  await pressButton('Add paints');
  for (const title of paintTitles) {
    await pressControl('checkbox', new RegExp(`^${title}`));
  }
  await pressButton('Done');
}

export function toggleSaveAsRecipe() {
  return pressControl('switch', 'Save as recipe');
}

export async function openRecipeList() {
  await openTab('Paints');
  await pressControl('tab', 'Recipes');
}
