import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { SectionHeader } from '../../components/SectionHeader';
import { MAX_STAGE_PHOTO_COUNT } from '../../domain/stage';
import type { FormPhotos } from '../../hooks/useFormPhotos';
import { FormPhotoStatus } from '../photos/FormPhotoStatus';
import { PhotoSourceButton } from '../photos/PhotoSourceButton';
import { RemovablePhoto } from '../photos/RemovablePhoto';
import { PhotoGrid } from './PhotoGrid';

export function StagePhotosCard({ formPhotos }: { formPhotos: FormPhotos }): ReactNode {
  const { photos } = formPhotos;
  const canAddPhoto = photos.length < MAX_STAGE_PHOTO_COUNT;
  return (
    <Card>
      <SectionHeader
        title="Photos"
        trailing={
          <AppText variant="caption" color="onSurfaceSubtle">
            {photos.length} of {MAX_STAGE_PHOTO_COUNT}
          </AppText>
        }
      />
      <PhotoGrid>
        {photos.map((photo, index) => (
          <RemovablePhoto
            key={photo.fileUri}
            photo={photo}
            removeLabel={`Remove photo ${index + 1}`}
            formPhotos={formPhotos}
          />
        ))}
        {canAddPhoto && (
          <PhotoSourceButton source="camera" label="Camera" formPhotos={formPhotos} />
        )}
        {canAddPhoto && (
          <PhotoSourceButton source="library" label="Choose" formPhotos={formPhotos} />
        )}
      </PhotoGrid>
      <FormPhotoStatus formPhotos={formPhotos} />
    </Card>
  );
}
