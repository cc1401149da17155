import type { ReactNode } from 'react';
import { SectionHeader } from '../../components/SectionHeader';

export function BackupSection(): ReactNode {
  return <SectionHeader title="Your data" />;
}
