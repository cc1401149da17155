import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Swatch } from '../../components/Swatch';
import { useFontScale } from '../../components/useFontScale';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import { useTheme } from '../../context/ThemeContext';
import { formatPaintTitle, PAINT_FINISH_LABELS, PAINT_TYPE_LABELS } from '../../domain/paint';
import {
  getShoppingReason,
  SHOPPING_REASON_LABELS,
  type ShoppingItem,
  type ShoppingReason,
} from '../../domain/shoppingList';
import { joinDetails } from '../../domain/textFormat';
import type { Tone } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';

const REASON_TONES: Record<ShoppingReason, Tone> = {
  low: 'warning',
  empty: 'error',
  wishlist: 'primary',
};

interface ShoppingRowProps {
  item: ShoppingItem;
  onBuy: () => void;
}

export function ShoppingRow({ item, onBuy }: ShoppingRowProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const isNarrow = useIsNarrowWindow();
  const maxLineCount = 2 * Math.round(useFontScale());

  const title = formatPaintTitle(item);
  const reason = getShoppingReason(item);
  const reasonLabel = SHOPPING_REASON_LABELS[reason];
  const details = joinDetails([PAINT_TYPE_LABELS[item.type], PAINT_FINISH_LABELS[item.finish]]);
  const kitText = item.kitName && `Used on ${item.kitName}`;
  const badge = <Badge label={reasonLabel} tone={REASON_TONES[reason]} />;

  return (
    <View style={styles.row}>
      <AppPressable
        role="checkbox"
        aria-label={`Bought: ${title}`}
        aria-checked={false}
        onPress={onBuy}
        style={styles.checkboxTouchTarget}
      >
        <View style={[styles.checkbox, { borderColor: colors.onSurfaceSubtle }]} />
      </AppPressable>
      <AppPressable
        aria-label={[title, details, kitText, reasonLabel].filter(Boolean).join(', ')}
        onPress={() => navigation.navigate('PaintForm', { paintId: item.id })}
        style={styles.paint}
      >
        <Swatch hexColor={item.swatchHex} finish={item.finish} size={40} />
        <View style={styles.text}>
          <AppText variant="bodyStrong" numberOfLines={maxLineCount}>
            {title}
          </AppText>
          <AppText variant="caption" color="onSurfaceSubtle">
            {details}
          </AppText>
          {kitText ? (
            <AppText variant="caption" color="onSurface" numberOfLines={maxLineCount}>
              {kitText}
            </AppText>
          ) : null}
          {isNarrow && <View style={styles.stackedBadge}>{badge}</View>}
        </View>
        {!isNarrow && badge}
      </AppPressable>
    </View>
  );
}

const styles = StyleSheet.create({
  // The checkbox target extends through the card's padding to its edge.
  row: { flexDirection: 'row', marginLeft: -spacing.lg },
  checkboxTouchTarget: {
    justifyContent: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  checkbox: { width: 26, height: 26, borderWidth: 2, borderRadius: radius.small },
  paint: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  text: { flex: 1, gap: 2 },
  stackedBadge: { alignSelf: 'flex-start', marginTop: 2 },
});
