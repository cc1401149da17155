import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { PAINT_ROLE_LABELS, PAINT_ROLES, type PaintRole } from '../../domain/paint';
import { openSheet } from '../../stores/sheetStore';
import { spacing } from '../../theme/metrics';

type IngredientAction = PaintRole | 'remove';

/** Resolves with the chosen role or `remove`, or with null if the sheet is dismissed. */
export function chooseIngredientAction(
  title: string,
  selectedRole: PaintRole,
): Promise<IngredientAction | null> {
  return openSheet<IngredientAction>({
    title,
    renderContent: (close) => (
      <>
        <View role="radiogroup" aria-label="Role" style={styles.roles}>
          {PAINT_ROLES.map((role) => (
            <Chip
              key={role}
              label={PAINT_ROLE_LABELS[role]}
              isSelected={role === selectedRole}
              onPress={() => close(role)}
            />
          ))}
        </View>
        <AppText variant="small" color="onSurfaceVariant">
          Base and mix paints make up the colour ratio. A thinner stays outside it, and its parts
          set the thinner percentage.
        </AppText>
        <View>
          <Divider />
          <ListRow
            leading={<IconTile icon="remove-circle-outline" tone="error" />}
            title="Remove from this list"
            titleColor="error"
            onPress={() => close('remove')}
          />
        </View>
      </>
    ),
  }).result;
}

const styles = StyleSheet.create({
  roles: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
