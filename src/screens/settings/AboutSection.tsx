import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { LogoMark } from '../../components/LogoMark';
import { SectionHeader } from '../../components/SectionHeader';
import { useServices } from '../../context/DependenciesContext';
import { spacing } from '../../theme/metrics';

export function AboutSection(): ReactNode {
  const { appVersion } = useServices();
  return (
    <>
      <SectionHeader title="About" />
      <RowCard>
        <ListRow
          leading={<LogoMark size={40} />}
          title="Spruebook"
          subtitle={`Version ${appVersion}`}
        />
        <ListRow
          leading={<IconTile icon="lock-closed-outline" tone="neutral" />}
          title="Your data lives only on this phone"
          subtitle="Phone and cloud backups leave it out, so export a backup now and then."
        />
      </RowCard>
      <AppText variant="caption" color="onSurfaceSubtle" style={styles.trademarkNote}>
        Spruebook is a personal tool and is not affiliated with any trademark holder. Kit and paint
        names belong to their owners.
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  trademarkNote: { paddingHorizontal: spacing.lg, textAlign: 'center' },
});
