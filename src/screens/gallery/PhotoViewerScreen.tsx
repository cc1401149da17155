import type { ReactNode } from 'react';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

export function PhotoViewerScreen(): ReactNode {
  return <Screen header={<StackHeader title="PhotoViewer" />} />;
}
