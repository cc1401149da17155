import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { AppText } from '../../components/AppText';
import { Card, CardSegment, RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ScreenList } from '../../components/layout/ScreenList';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SectionHeader } from '../../components/SectionHeader';
import { formatDate } from '../../domain/dates';
import type { RecipeDetails } from '../../domain/recipe';
import { STAGE_TYPE_LABELS } from '../../domain/stage';
import { formatCount, joinDetails } from '../../domain/textFormat';
import { useRecipeStageCount, useRecipeStages } from '../../hooks/useStages';
import { spacing } from '../../theme/metrics';
import { BatchSection } from './BatchSection';
import { KitRow } from './KitRow';
import { MixSummary } from './MixSummary';

/** Distance between the batch total and the keyboard: room for the footer and the first amount. */
const KEYBOARD_CLEARANCE = 180;

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_CLEARANCE} />;
}

/** A recipe's summary and batch amounts, above the paged list of the stages that used it. */
export function RecipeContent({ recipe }: { recipe: RecipeDetails }): ReactNode {
  const navigation = useNavigation();
  const stageCount = useRecipeStageCount(recipe.id);
  const { rows: stages, loadNextPage } = useRecipeStages(recipe.id);

  return (
    <ScreenList
      data={stages}
      keyExtractor={(stage) => stage.id}
      renderScrollComponent={renderScrollView}
      renderItem={({ item: stage, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === stageCount - 1}>
          <KitRow
            name={stage.kitName}
            coverFileUri={stage.coverFileUri}
            subtitle={joinDetails([STAGE_TYPE_LABELS[stage.type], formatDate(stage.date)])}
            onPress={() =>
              navigation.navigate('StageForm', { kitId: stage.kitId, stageId: stage.id })
            }
          />
        </CardSegment>
      )}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View style={styles.listHeader}>
          <Card>
            <MixSummary name={recipe.name} mix={recipe} />
            {recipe.note !== '' && (
              <AppText selectable variant="small" color="onSurfaceVariant">
                {recipe.note}
              </AppText>
            )}
          </Card>
          {recipe.ingredients.length > 0 ? (
            <BatchSection recipe={recipe} />
          ) : (
            <Notice
              icon="color-palette-outline"
              title="This recipe has no paints"
              action={{
                label: 'Add paints',
                onPress: () => navigation.navigate('RecipeForm', { recipeId: recipe.id }),
              }}
            />
          )}
          <SectionHeader
            title={stageCount > 0 ? `Used in ${formatCount(stageCount, 'stage')}` : 'Stages'}
          />
        </View>
      }
      ListEmptyComponent={
        <RowCard>
          <ListRow
            leading={<IconTile icon="brush-outline" />}
            title="Not in a build log"
            subtitle="Use it in a stage, and that stage is listed here."
          />
        </RowCard>
      }
    />
  );
}

const styles = StyleSheet.create({
  listHeader: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.md },
});
