import type { ReactNode } from 'react';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { ScreenScrollView } from '../../components/layout/ScreenScrollView';
import { AboutSection } from './AboutSection';
import { BackupSection } from './BackupSection';
import { CsvSection } from './CsvSection';
import { PreferencesSection } from './PreferencesSection';

export function SettingsScreen(): ReactNode {
  return (
    <Screen header={<StackHeader title="Settings" />}>
      <ScreenScrollView>
        <PreferencesSection />
        <BackupSection />
        <CsvSection />
        <AboutSection />
      </ScreenScrollView>
    </Screen>
  );
}
