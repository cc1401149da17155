import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, shadows, spacing } from '../theme/metrics';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const INDICATOR_INSET = 3;

interface SegmentedControlProps<Value> {
  segments: { value: Value; label: string }[];
  selectedValue: Value;
  onChange: (value: Value) => void;
}

/** Switches between the views of one screen. */
export function SegmentedControl<Value extends string>({
  segments,
  selectedValue,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const { colors, colorScheme } = useTheme();
  // The indicator is lighter than the track in both themes.
  const trackColor = colorScheme === 'dark' ? colors.surface : colors.outline;
  const indicatorColor = colorScheme === 'dark' ? colors.outlineStrong : colors.surface;
  const indicatorStyle = { backgroundColor: indicatorColor, boxShadow: shadows.card };

  return (
    <View role="tablist" style={[styles.track, { backgroundColor: trackColor }]}>
      {segments.map(({ value, label }) => {
        const isSelected = value === selectedValue;
        return (
          <AppPressable
            key={value}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onChange(value)}
            style={styles.touchTarget}
          >
            <View style={[styles.segment, isSelected && indicatorStyle]}>
              <AppText
                variant="smallStrong"
                color={isSelected ? 'onSurface' : 'onSurfaceVariant'}
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
                style={styles.label}
              >
                {label}
              </AppText>
            </View>
          </AppPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: radius.control },
  touchTarget: {
    flex: 1,
    flexDirection: 'row',
    minHeight: MIN_TOUCH_SIZE,
    padding: INDICATOR_INSET,
  },
  segment: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radius.control - INDICATOR_INSET,
  },
  label: { textAlign: 'center' },
});
