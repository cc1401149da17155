import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useTheme } from '../../context/ThemeContext';
import type { FormPhotos } from '../../hooks/useFormPhotos';
import { COMPACT_MAX_FONT_SCALE, radius, spacing } from '../../theme/metrics';

interface PhotoSourceButtonProps {
  source: 'camera' | 'library';
  label: string;
  formPhotos: FormPhotos;
}

/** A dashed tile that fills its parent. */
export function PhotoSourceButton({
  source,
  label,
  formPhotos,
}: PhotoSourceButtonProps): ReactNode {
  const { colors } = useTheme();
  const isCamera = source === 'camera';
  return (
    <AppPressable
      aria-label={label}
      disabled={formPhotos.progress !== null}
      onPress={isCamera ? formPhotos.takePhoto : formPhotos.choosePhotos}
      style={[styles.button, { borderColor: colors.outlineStrong }]}
    >
      <Icon name={isCamera ? 'camera-outline' : 'image-outline'} size={24} color="primary" />
      <AppText
        variant="caption"
        color="primary"
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: spacing.xs,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderRadius: radius.control,
  },
  label: { textAlign: 'center' },
});
