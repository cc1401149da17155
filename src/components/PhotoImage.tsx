import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useServices } from '../context/DependenciesContext';
import { useTheme } from '../context/ThemeContext';
import { locatePhotoFile } from '../photos/photoFiles';
import { SprueDrawing } from './SprueDrawing';

type ResizingProps = Pick<ImageProps, 'contentFit' | 'allowDownscaling' | 'enforceEarlyResizing'>;

interface PhotoImageProps extends ResizingProps {
  /** Null shows the placeholder, as does a file that is missing or cannot be decoded. */
  fileUri: string | null;
  /** Replaces the default sprue drawing. */
  placeholder?: ReactNode;
  /** Called when the file is displayed or has failed to load. */
  onLoadEnd?: () => void;
  style?: StyleProp<ViewStyle>;
}

function SpruePlaceholder(): ReactNode {
  const { colors } = useTheme();
  return (
    <View testID="photo-placeholder" style={styles.placeholder}>
      <SprueDrawing color={colors.onSurfaceSubtle} />
    </View>
  );
}

export function PhotoImage({
  fileUri,
  placeholder = <SpruePlaceholder />,
  onLoadEnd,
  style,
  ...resizingProps
}: PhotoImageProps): ReactNode {
  const { files } = useServices();
  const { colors } = useTheme();
  // Holds the URI rather than a flag, because lists recycle this component for other photos.
  const [failedFileUri, setFailedFileUri] = useState<string | null>(null);
  const hasImage = fileUri !== null && fileUri !== failedFileUri;

  function handleError(): void {
    setFailedFileUri(fileUri);
    onLoadEnd?.();
  }

  return (
    <View style={[styles.frame, { backgroundColor: colors.outline }, style]}>
      {hasImage ? (
        <Image
          {...resizingProps}
          testID="photo-image"
          source={{ uri: files.getUri(locatePhotoFile(fileUri)) }}
          recyclingKey={fileUri}
          cachePolicy="memory"
          accessibilityLabel=""
          onDisplay={onLoadEnd}
          onError={handleError}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        placeholder
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  placeholder: { width: '48%', maxWidth: 120, aspectRatio: 4 / 3, opacity: 0.6 },
});
