import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Divider } from '../../components/Card';
import { LabeledField } from '../../components/forms/FieldLayout';
import { Stepper } from '../../components/forms/Stepper';
import { Icon } from '../../components/Icon';
import { useFontScale } from '../../components/useFontScale';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { MAX_PARTS, MIN_PARTS } from '../../domain/fieldSchemas';
import { formatIngredientTitle } from '../../domain/mix';
import type { IngredientFormValues } from '../../domain/mixForm';
import { type Paint, PAINT_ROLE_LABELS } from '../../domain/paint';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/metrics';
import { chooseIngredientAction } from './chooseIngredientAction';
import { IngredientSwatch } from './IngredientSwatch';

/** With less room than this for the swatch and the role, the stepper wraps below them. */
const MIN_PAINT_BUTTON_WIDTH = 112;

interface IngredientFieldProps {
  values: IngredientFormValues;
  paint: Paint | null;
  error?: string;
  hint?: string;
  onChange: (values: IngredientFormValues) => void;
  onRemove: () => void;
}

export function IngredientField({
  values,
  paint,
  error,
  hint,
  onChange,
  onRemove,
}: IngredientFieldProps): ReactNode {
  const fontScale = useFontScale();
  const isTitleInline = !useIsNarrowWindow();
  const title = formatIngredientTitle(paint);
  const roleLabel = PAINT_ROLE_LABELS[values.role];

  async function handlePress(): Promise<void> {
    const action = await chooseIngredientAction(title, values.role);
    if (action === 'remove') {
      onRemove();
    } else if (action !== null) {
      onChange({ ...values, role: action });
    }
  }

  const titleText = (
    <AppText variant="bodyStrong" color={paint ? 'onSurface' : 'onSurfaceSubtle'} numberOfLines={2}>
      {title}
    </AppText>
  );
  return (
    <>
      <LabeledField error={error} hint={hint}>
        {!isTitleInline && titleText}
        <View style={styles.row}>
          <AppPressable
            aria-label={`Role of ${title}: ${roleLabel}`}
            accessibilityHint="Changes the role or removes the paint"
            onPress={handlePress}
            style={[styles.paintButton, { flexBasis: MIN_PAINT_BUTTON_WIDTH * fontScale }]}
          >
            <IngredientSwatch paint={paint} />
            <View style={styles.text}>
              {isTitleInline && titleText}
              <View style={styles.role}>
                <AppText variant="smallStrong" color="primary">
                  {roleLabel}
                </AppText>
                <Icon name="chevron-down" size={14} color="primary" />
              </View>
            </View>
          </AppPressable>
          <Stepper
            label={`Parts of ${title}`}
            text={String(values.parts)}
            onChange={(parts) => onChange({ ...values, parts })}
            minimum={MIN_PARTS}
            maximum={MAX_PARTS}
            hasError={error !== undefined}
          />
        </View>
      </LabeledField>
      {!isTitleInline && <Divider />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  // No flexShrink: Yoga ignores the flexBasis of a row's only child that both grows and shrinks.
  paintButton: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
  role: { flexDirection: 'row', alignItems: 'center', gap: 2 },
});
