import { useEffect, useState } from 'react';
import { swatchHexSchema } from '../../domain/fieldSchemas';

/** The search blocks the JavaScript thread, so it starts only after a drag or typing pauses. */
const SEARCH_DEBOUNCE_MS = 150;
/** Text is incomplete between keystrokes, so its error waits for a longer pause. */
const ERROR_DEBOUNCE_MS = 1200;

interface TargetColor {
  hexText: string;
  setHexText: (hexText: string) => void;
  /** The last valid color at which input paused. */
  targetHex: string;
  error: string | undefined;
}

export function useTargetColor(initialHex: string): TargetColor {
  const [hexText, setHexText] = useState(initialHex);
  const [targetHex, setTargetHex] = useState(initialHex);
  const [rejectedText, setRejectedText] = useState<string | null>(null);
  const { data: hexColor, error } = swatchHexSchema.safeParse(hexText);

  useEffect(() => {
    const timeoutId = hexColor
      ? setTimeout(() => setTargetHex(hexColor), SEARCH_DEBOUNCE_MS)
      : setTimeout(() => setRejectedText(hexText), ERROR_DEBOUNCE_MS);
    return () => clearTimeout(timeoutId);
  }, [hexColor, hexText]);

  return {
    hexText,
    setHexText,
    targetHex,
    error: hexText === rejectedText ? error?.issues[0]?.message : undefined,
  };
}
