import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { AppTextInput } from '../../components/AppTextInput';
import { InputFrame, LabeledField } from '../../components/forms/FieldLayout';
import { Icon } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { useFontScale } from '../../components/useFontScale';
import type { NumberFieldValue } from '../../domain/mixForm';
import { spacing } from '../../theme/metrics';
import { typography } from '../../theme/typography';

const MIN_LABEL_WIDTH = 140;
const MIN_INPUT_WIDTH = 100;
/** The width of the steppers in the rows above. */
const MAX_INPUT_WIDTH = 134;

interface ThinnerFieldProps {
  value: NumberFieldValue;
  /** The percent that thinner rows determine. Unless null, it replaces `value` and is read-only. */
  derivedPercent: number | null;
  error?: string;
  onChange: (text: string) => void;
}

export function ThinnerField({
  value,
  derivedPercent,
  error,
  onChange,
}: ThinnerFieldProps): ReactNode {
  const [isFocused, setIsFocused] = useState(false);
  const fontScale = useFontScale();
  const isDerived = derivedPercent !== null;
  const inputBounds = {
    flexGrow: 1,
    width: MIN_INPUT_WIDTH * fontScale,
    maxWidth: MAX_INPUT_WIDTH * fontScale,
  };
  return (
    <LabeledField error={error}>
      <View style={styles.row}>
        <ListRow
          leading={<IconTile icon="water-outline" />}
          title="Thinner"
          subtitle={isDerived ? 'From parts' : '% of the paint'}
          style={[styles.label, { flexBasis: MIN_LABEL_WIDTH * fontScale }]}
          trailing={isDerived && <Icon name="lock-closed" size={14} />}
        />
        <View style={inputBounds}>
          <InputFrame hasError={error !== undefined} isFocused={isFocused && !isDerived}>
            <AppTextInput
              aria-label="Thinner %"
              accessibilityHint={error}
              value={String(derivedPercent ?? value)}
              editable={!isDerived}
              placeholder="–"
              keyboardType="decimal-pad"
              selectTextOnFocus
              onChangeText={onChange}
              onFocus={() => setIsFocused(true)}
              onBlur={() => setIsFocused(false)}
              style={styles.input}
            />
            <AppText aria-hidden color="onSurfaceSubtle" style={styles.unit}>
              %
            </AppText>
          </InputFrame>
        </View>
      </View>
    </LabeledField>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1, minHeight: 0, paddingVertical: spacing.xs },
  input: { fontFamily: typography.bodyStrong.fontFamily, textAlign: 'right' },
  unit: { paddingLeft: spacing.xs, paddingRight: spacing.lg },
});
