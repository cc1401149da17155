import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { KIT_STATUS_LABELS } from '../../domain/kit';
import { joinDetails } from '../../domain/textFormat';
import { useKitOptions } from '../../hooks/useKitOptions';
import { useRecipe } from '../../hooks/useRecipes';
import type { RootScreenProps } from '../../navigation/types';
import { KitRow } from './KitRow';
import { SearchableList } from './SearchableList';

export function KitPickerScreen({ navigation, route }: RootScreenProps<'KitPicker'>): ReactNode {
  const { recipeId } = route.params;
  const [query, setQuery] = useState('');
  const recipe = useRecipe(recipeId);
  const kits = useKitOptions(query);
  const hasNoKits = kits.rows.length === 0 && query.trim() === '';

  return (
    <Screen header={<StackHeader title="Choose a kit" subtitle={recipe?.name} />}>
      {hasNoKits ? (
        <EmptyState
          title="No kits yet"
          message="Add the kit that you are painting, then use this recipe in one of its stages."
        >
          <Button
            label="Add kit"
            icon="add"
            onPress={() => navigation.replace('KitForm', { recipeId })}
          />
        </EmptyState>
      ) : (
        <SearchableList
          placeholder="Search name or series"
          query={query}
          onQueryChange={setQuery}
          results={kits}
          renderRow={(kit) => (
            <KitRow
              name={kit.name}
              coverFileUri={kit.cover?.fileUri ?? null}
              subtitle={joinDetails([KIT_STATUS_LABELS[kit.status], kit.grade, kit.scale])}
              onPress={() => navigation.replace('StageForm', { kitId: kit.id, recipeId })}
            />
          )}
          noResultsTitle="No kits found"
        />
      )}
    </Screen>
  );
}
