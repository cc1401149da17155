import type { ReactNode } from 'react';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function StatsScreen(): ReactNode {
  return <Screen header={<TabHeader title="Stats" />} />;
}
