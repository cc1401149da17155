import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../context/DependenciesContext';
import { useTheme } from '../context/ThemeContext';
import { locatePhotoFile } from '../photos/photoFiles';
import { SprueDrawing } from './SprueDrawing';

interface PhotoImageProps {
  /** Null shows the placeholder, as does a file that is missing or cannot be decoded. */
  fileUri: string | null;
  contentFit?: ImageContentFit;
  style?: StyleProp<ViewStyle>;
}

export function PhotoImage({ fileUri, contentFit = 'cover', style }: PhotoImageProps): ReactNode {
  const { files } = useServices();
  const { colors } = useTheme();
  // Holds the URI rather than a flag, because lists recycle this component for other photos.
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null);
  const hasImage = fileUri !== null && fileUri !== failedFileUri;

  return (
    <View style={[styles.frame, { backgroundColor: colors.outline }, style]}>
      {hasImage ? (
        <Image
          testID="photo-image"
          source={{ uri: files.getUri(locatePhotoFile(fileUri)) }}
          recyclingKey={fileUri}
          cachePolicy="memory"
          contentFit={contentFit}
          accessibilityLabel=""
          onError={() => setFailedFileUri(fileUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View testID="photo-placeholder" style={styles.placeholder}>
          <SprueDrawing color={colors.onSurfaceSubtle} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { width: '48%', maxWidth: 120, aspectRatio: 4 / 3, opacity: 0.6 },
});
