import {
  memo,
  type ReactNode,
  type Ref,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import ReanimatedColorPicker, {
  type ColorFormatsObject,
  type ColorPickerRef,
  HueSlider,
  Panel1,
} from 'reanimated-color-picker';
import { parseHexColor } from '../domain/hexColor';
import type { PaintFinish } from '../domain/paint';
import { lightColors } from '../theme/colors';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { LabeledInput } from './forms/TextField';
import { Swatch } from './Swatch';

const THUMB_SIZE = 28;
/** The height of the hex input with its label. */
const SWATCH_SIZE = 72;

/** Activates before an enclosing scroll view or the back swipe can take over the touch. */
function createCaptureGesture(): PanGesture {
  return Gesture.Pan().minDistance(0);
}

interface ColorSlidersProps {
  pickerRef: Ref<ColorPickerRef>;
  initialHex: string | undefined;
  onDrag: (color: ColorFormatsObject) => void;
}

// Memoized because each render rebuilds the gestures, and a drag renders the parent every frame.
const ColorSliders = memo(function ColorSliders({
  pickerRef,
  initialHex,
  onDrag,
}: ColorSlidersProps): ReactNode {
  return (
    <ReanimatedColorPicker
      ref={pickerRef}
      value={initialHex}
      onChangeJS={onDrag}
      thumbSize={THUMB_SIZE}
      thumbStyle={styles.thumb}
      boundedThumb
      colorAnnouncementFormat="hex"
    >
      <Panel1
        accessibilityLabel="Saturation and brightness"
        gestures={[createCaptureGesture()]}
        style={styles.panel}
      />
      <HueSlider
        accessibilityLabel="Hue"
        gestures={[createCaptureGesture()]}
        sliderThickness={MIN_TOUCH_SIZE}
        style={styles.hueSlider}
      />
    </ReanimatedColorPicker>
  );
});

interface ColorPickerProps {
  /** May be incomplete or invalid, in which case the thumbs keep their position. */
  hexText: string;
  /** Receives typed text unchanged, and uppercase `#RRGGBB` on every frame of a drag. */
  onChange: (hexText: string) => void;
  error?: string;
  finish?: PaintFinish;
}

export function ColorPicker({ hexText, onChange, error, finish }: ColorPickerProps): ReactNode {
  const hexColor = parseHexColor(hexText);
  const [initialHex] = useState(hexColor ?? undefined);
  const pickerRef = useRef<ColorPickerRef>(null);
  const thumbHexRef = useRef(hexColor);

  const handleDrag = useCallback(
    ({ hex }: ColorFormatsObject) => {
      thumbHexRef.current = hex.toUpperCase();
      onChange(thumbHexRef.current);
    },
    [onChange],
  );

  // A dragged color is not written back: it lags behind the UI thread, and a gray has no hue.
  useLayoutEffect(() => {
    if (hexColor !== null && hexColor !== thumbHexRef.current) {
      thumbHexRef.current = hexColor;
      pickerRef.current?.setColor(hexColor);
    }
  }, [hexColor]);

  return (
    <View>
      <ColorSliders pickerRef={pickerRef} initialHex={initialHex} onDrag={handleDrag} />
      <View style={styles.hexRow}>
        <Swatch hexColor={hexColor} finish={finish} size={SWATCH_SIZE} />
        <View style={styles.hexField}>
          <LabeledInput
            label="Hex colour"
            placeholder="#RRGGBB"
            value={hexText}
            error={error}
            onChangeText={onChange}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            keyboardType="ascii-capable"
          />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { height: 132, borderRadius: radius.control },
  // The padding leaves a thin track inside a full-height touch target.
  hueSlider: { paddingVertical: spacing.md, borderRadius: radius.full },
  // The thumbs lie on the spectrum, which is the same in both themes.
  thumb: { backgroundColor: lightColors.surface, borderColor: lightColors.outlineStrong },
  hexRow: { flexDirection: 'row', gap: spacing.md },
  hexField: { flex: 1 },
});
