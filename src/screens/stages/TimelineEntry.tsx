import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { PhotoImage } from '../../components/PhotoImage';
import { useTheme } from '../../context/ThemeContext';
import { formatDate } from '../../domain/dates';
import { STAGE_TYPE_LABELS, type StageDetails, type StageType } from '../../domain/stage';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { PhotoGrid } from './PhotoGrid';
import { TimelinePaints } from './TimelinePaints';

const STAGE_TYPE_ICONS: Record<StageType, IconName> = {
  assembly: 'construct',
  panel_lining: 'pencil',
  painting: 'brush',
  partial_painting: 'color-fill',
  decals: 'pricetags',
  topcoat: 'sparkles',
  weathering: 'rainy',
  other: 'ellipsis-horizontal',
};

interface TimelineEntryProps {
  stage: StageDetails;
  isLast: boolean;
}

export function TimelineEntry({ stage, isLast }: TimelineEntryProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const { kitId } = stage;
  const typeLabel = STAGE_TYPE_LABELS[stage.type];
  const dateText = formatDate(stage.date);

  return (
    <View style={styles.entry}>
      <View style={styles.axis}>
        <View style={[styles.marker, { backgroundColor: colors.primary }]}>
          <Icon name={STAGE_TYPE_ICONS[stage.type]} size={16} color="onPrimary" />
        </View>
        {!isLast && <View style={[styles.connector, { backgroundColor: colors.outlineStrong }]} />}
      </View>
      <Card style={styles.card}>
        <AppPressable
          aria-label={`Edit stage: ${typeLabel}, ${dateText}`}
          onPress={() => navigation.navigate('StageForm', { kitId, stageId: stage.id })}
          style={styles.titleRow}
        >
          <View style={styles.titleText}>
            <AppText variant="bodyStrong">{typeLabel}</AppText>
            <AppText variant="caption" color="onSurfaceSubtle">
              {dateText}
            </AppText>
          </View>
          <Icon name="chevron-forward" size={16} />
        </AppPressable>
        {stage.note !== '' && (
          <AppText selectable variant="small" color="onSurfaceVariant">
            {stage.note}
          </AppText>
        )}
        {stage.photos.length > 0 && (
          <PhotoGrid>
            {stage.photos.map((photo, index) => (
              <AppPressable
                key={photo.id}
                aria-label={`View ${typeLabel} photo ${index + 1}`}
                onPress={() => navigation.navigate('PhotoViewer', { kitId, photoId: photo.id })}
                style={styles.photo}
              >
                <PhotoImage fileUri={photo.fileUri} style={styles.photo} />
              </AppPressable>
            ))}
          </PhotoGrid>
        )}
        <TimelinePaints stage={stage} />
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  entry: { flexDirection: 'row', gap: 10 },
  axis: { alignItems: 'center' },
  marker: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 30,
    height: 30,
    borderRadius: radius.full,
  },
  connector: { flex: 1, width: 2 },
  card: { flex: 1, gap: spacing.sm, marginBottom: spacing.md, padding: spacing.md },
  titleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: MIN_TOUCH_SIZE,
    margin: -spacing.md,
    padding: spacing.md,
  },
  titleText: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  photo: { flex: 1, borderRadius: radius.small },
});
