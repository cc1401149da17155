import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ColorName } from '../theme/colors';
import { spacing } from '../theme/metrics';
import { AppPressable, type AppPressableProps } from './AppPressable';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useFontScale } from './useFontScale';

interface ListRowProps extends Omit<AppPressableProps, 'children'> {
  title: string;
  subtitle?: string;
  titleColor?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
}

/** A row for `RowCard`, `CardSegment` or a sheet. It is a control only if `onPress` is set. */
export function ListRow({
  title,
  subtitle,
  titleColor,
  leading,
  trailing,
  hasChevron = false,
  style,
  ...pressableProps
}: ListRowProps): ReactNode {
  const lineMultiplier = Math.round(useFontScale());
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={titleColor} numberOfLines={2 * lineMultiplier}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={3 * lineMultiplier}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {trailing}
      {hasChevron && <Icon name="chevron-forward" size={18} />}
    </>
  );
  if (!pressableProps.onPress) {
    return <View style={[styles.row, style]}>{content}</View>;
  }
  return (
    <AppPressable {...pressableProps} style={[styles.row, style]}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 52,
    paddingVertical: 10,
  },
  text: { flex: 1, gap: 2 },
});
