import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { useIsNarrowWindow } from '../../components/useIsNarrowWindow';
import {
  classifyDifference,
  MATCH_QUALITY_LABELS,
  type MatchQuality,
} from '../../domain/colorDifference';
import type { Tone } from '../../theme/colors';
import { spacing } from '../../theme/metrics';

const QUALITY_TONES: Record<MatchQuality, Tone> = {
  very_close: 'success',
  close: 'primary',
  different: 'neutral',
};

interface MatchRowProps {
  swatch: ReactNode;
  /** One per paint, so that a long name cannot hide the next one. */
  titles: string[];
  subtitle: string;
  difference: number;
  onPress?: () => void;
}

export function MatchRow({
  swatch,
  titles,
  subtitle,
  difference,
  onPress,
}: MatchRowProps): ReactNode {
  const isBadgeInline = !useIsNarrowWindow();
  const quality = classifyDifference(difference);
  const label = `${titles.join(' ')}, ${subtitle}, ${MATCH_QUALITY_LABELS[quality]}`;
  const badge = <Badge label={MATCH_QUALITY_LABELS[quality]} tone={QUALITY_TONES[quality]} />;
  const content = (
    <>
      {swatch}
      <View style={styles.text}>
        {titles.map((title, index) => (
          <AppText key={index} variant="bodyStrong" numberOfLines={2}>
            {title}
          </AppText>
        ))}
        <AppText variant="caption" color="onSurfaceSubtle" numberOfLines={3}>
          {subtitle}
        </AppText>
        {!isBadgeInline && <View style={styles.stackedBadge}>{badge}</View>}
      </View>
      <View style={styles.trailing}>
        {isBadgeInline && badge}
        {onPress && <Icon name="chevron-forward" size={18} />}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View accessible aria-label={label} style={styles.row}>
        {content}
      </View>
    );
  }
  return (
    <AppPressable aria-label={label} onPress={onPress} style={styles.row}>
      {content}
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: 10 },
  text: { flex: 1, gap: 2, marginLeft: spacing.md, marginRight: spacing.xs },
  stackedBadge: { alignSelf: 'flex-start', marginTop: 2 },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
});
