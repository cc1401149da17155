import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { StackHeader } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';

interface NoPhotosProps {
  kitName: string;
  onOpenKit: () => void;
}

export function NoPhotos({ kitName, onOpenKit }: NoPhotosProps): ReactNode {
  return (
    <Screen header={<StackHeader isModal isTransparent title={kitName} />}>
      <EmptyState
        icon="images-outline"
        title="No photos yet"
        message="Give this kit a cover, or add a stage with photos of the build."
      >
        <Button label="Open kit" icon="cube-outline" onPress={onOpenKit} />
      </EmptyState>
    </Screen>
  );
}
