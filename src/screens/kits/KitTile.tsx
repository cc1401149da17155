import { useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { GradeBadge } from '../../components/GradeBadge';
import { KitStatusBadge } from '../../components/KitStatusBadge';
import { PhotoImage } from '../../components/PhotoImage';
import { useTheme } from '../../context/ThemeContext';
import { KIT_STATUS_LABELS, type KitWithCover } from '../../domain/kit';
import { radius, shadows, spacing } from '../../theme/metrics';

/** Each tile has half of the gap between columns on both sides. */
export const KIT_TILE_MARGIN = spacing.md / 2;

export const KitTile = memo(function KitTile({ kit }: { kit: KitWithCover }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const label = [kit.name, kit.grade, KIT_STATUS_LABELS[kit.status]].filter(Boolean).join(', ');
  return (
    <AppPressable
      aria-label={label}
      onPress={() => navigation.navigate('KitDetail', { kitId: kit.id })}
      style={[styles.tile, { backgroundColor: colors.surface }]}
    >
      <PhotoImage fileUri={kit.cover?.fileUri ?? null} style={styles.cover} />
      <View style={styles.grade}>
        <GradeBadge grade={kit.grade} />
      </View>
      <View style={styles.caption}>
        <AppText variant="bodyStrong" numberOfLines={2}>
          {kit.name}
        </AppText>
        <View style={styles.details}>
          <KitStatusBadge status={kit.status} />
          <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={1}>
            {kit.scale}
          </AppText>
        </View>
      </View>
    </AppPressable>
  );
});

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    marginHorizontal: KIT_TILE_MARGIN,
    marginBottom: spacing.md,
    borderRadius: radius.card,
    boxShadow: shadows.card,
  },
  cover: { aspectRatio: 1.05, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  grade: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    left: spacing.sm,
    alignItems: 'flex-start',
  },
  caption: { flexGrow: 1, justifyContent: 'space-between', gap: spacing.sm, padding: 10 },
  details: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    rowGap: spacing.xs,
  },
});
