import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import type { FormPhotos } from '../../hooks/useFormPhotos';
import { spacing } from '../../theme/metrics';
import { FormPhotoStatus } from '../photos/FormPhotoStatus';
import { PhotoSourceButton } from '../photos/PhotoSourceButton';
import { RemovablePhoto } from '../photos/RemovablePhoto';

const COVER_SIZE = 88;

export function CoverCard({ formPhotos }: { formPhotos: FormPhotos }): ReactNode {
  return (
    <Card>
      <View style={styles.row}>
        <View style={styles.cover}>
          <RemovablePhoto
            photo={formPhotos.photos[0]}
            removeLabel="Remove cover"
            formPhotos={formPhotos}
          />
        </View>
        <PhotoSourceButton source="camera" label="Take photo" formPhotos={formPhotos} />
        <PhotoSourceButton source="library" label="Choose photo" formPhotos={formPhotos} />
      </View>
      <FormPhotoStatus formPhotos={formPhotos} />
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  cover: { width: COVER_SIZE, height: COVER_SIZE },
});
