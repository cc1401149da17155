import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { KIT_STATUS_TONES } from '../../components/KitStatusBadge';
import { chooseOption } from '../../components/sheets/chooseOption';
import { useTheme } from '../../context/ThemeContext';
import { type Kit, KIT_STATUS_LABELS } from '../../domain/kit';
import { useChangeKitStatus } from '../../hooks/useKits';
import { TONE_COLORS } from '../../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { KIT_STATUS_OPTIONS } from './kitStatusOptions';

export function KitStatusButton({ kit }: { kit: Kit }): ReactNode {
  const { colors } = useTheme();
  const changeKitStatus = useChangeKitStatus();
  const { content, container } = TONE_COLORS[KIT_STATUS_TONES[kit.status]];
  const label = KIT_STATUS_LABELS[kit.status];

  async function handlePress(): Promise<void> {
    const status = await chooseOption({
      title: 'Status',
      options: KIT_STATUS_OPTIONS,
      selectedValue: kit.status,
    });
    if (status) {
      await changeKitStatus(kit, status);
    }
  }

  return (
    <AppPressable aria-label={`Status: ${label}`} onPress={handlePress} style={styles.touchTarget}>
      <View style={[styles.pill, { backgroundColor: colors[container] }]}>
        <AppText variant="smallStrong" color={content}>
          {label}
        </AppText>
        <Icon name="chevron-down" size={14} color={content} />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: 9,
    borderRadius: radius.full,
  },
});
