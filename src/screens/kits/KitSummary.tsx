import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Card, Divider } from '../../components/Card';
import { GradeBadge } from '../../components/GradeBadge';
import { PhotoImage } from '../../components/PhotoImage';
import { useFontScale } from '../../components/useFontScale';
import { formatDate, formatTimestampAsDate } from '../../domain/dates';
import type { Kit, KitWithCover } from '../../domain/kit';
import { formatPrice } from '../../domain/price';
import { joinDetails } from '../../domain/textFormat';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/metrics';
import { KitStatusButton } from './KitStatusButton';

const MAX_HEADLINE_LENGTH = 40;
const CARD_OVERLAP = 28;
/** With less room than this for the grade, scale and series, the status wraps below them. */
const MIN_CLASSIFICATION_WIDTH = 120;

function KitCover({ kit }: { kit: KitWithCover }): ReactNode {
  const navigation = useNavigation();
  const { id: kitId, coverPhotoId: photoId, cover } = kit;
  if (!photoId || !cover) {
    return <PhotoImage fileUri={null} style={[styles.cover, styles.placeholder]} />;
  }
  return (
    <AppPressable
      aria-label="View cover photo"
      onPress={() => navigation.navigate('PhotoViewer', { kitId, photoId })}
      style={styles.cover}
    >
      <PhotoImage fileUri={cover.fileUri} style={styles.photo} />
    </AppPressable>
  );
}

function KitFacts({ kit }: { kit: Kit }): ReactNode {
  const { currencySymbol } = useSettings();
  const facts = [
    {
      label: 'Price',
      text: kit.priceMinor !== null && formatPrice(kit.priceMinor, currencySymbol),
    },
    { label: 'Bought', text: kit.purchaseDate && formatDate(kit.purchaseDate) },
    { label: 'Started', text: kit.startedAt && formatTimestampAsDate(kit.startedAt) },
    { label: 'Completed', text: kit.completedAt && formatTimestampAsDate(kit.completedAt) },
  ].filter((fact) => fact.text);
  if (facts.length === 0) {
    return null;
  }
  const minWidth = facts.length === 3 ? '30%' : '45%';
  return (
    <View style={styles.facts}>
      {facts.map(({ label, text }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${text}`}
          style={[styles.fact, { minWidth }]}
        >
          <AppText variant="overline" color="onSurfaceSubtle">
            {label}
          </AppText>
          <AppText variant="bodyStrong">{text}</AppText>
        </View>
      ))}
    </View>
  );
}

function KitClassification({ kit }: { kit: Kit }): ReactNode {
  const flexBasis = MIN_CLASSIFICATION_WIDTH * useFontScale();
  const details = joinDetails([kit.scale, kit.series]);
  if (kit.grade === '' && details === '') {
    return null;
  }
  return (
    <View style={[styles.classification, { flexBasis }]}>
      <GradeBadge grade={kit.grade} />
      <AppText variant="small" color="onSurfaceVariant">
        {details}
      </AppText>
    </View>
  );
}

export function KitSummary({ kit }: { kit: KitWithCover }): ReactNode {
  return (
    <View>
      <KitCover kit={kit} />
      <Card style={styles.card}>
        <View style={styles.topRow}>
          <KitClassification kit={kit} />
          <KitStatusButton kit={kit} />
        </View>
        <AppText
          selectable
          role="heading"
          variant={kit.name.length > MAX_HEADLINE_LENGTH ? 'title' : 'headline'}
        >
          {kit.name}
        </AppText>
        <KitFacts kit={kit} />
        {kit.notes !== '' && (
          <>
            <Divider />
            <AppText selectable color="onSurfaceVariant">
              {kit.notes}
            </AppText>
          </>
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { marginHorizontal: -spacing.lg, marginBottom: -CARD_OVERLAP },
  photo: { aspectRatio: 1.2 },
  placeholder: { height: 190, paddingBottom: CARD_OVERLAP },
  card: { paddingTop: spacing.md },
  topRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: -spacing.sm,
  },
  classification: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  facts: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  fact: { gap: 2 },
});
