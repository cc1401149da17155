import type { ReactNode } from 'react';
import { TabHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function GalleryScreen(): ReactNode {
  return <Screen header={<TabHeader title="Gallery" />} />;
}
