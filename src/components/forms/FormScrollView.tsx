import { type ReactNode, useEffect, useRef, useState } from 'react';
import type { View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { ScreenScrollView } from '../layout/ScreenScrollView';
import { ErrorViewsContext } from './FieldError';

/** Space above an error after scrolling, which shows its field and label. */
const ERROR_SCROLL_MARGIN = 180;

function measureTopOffset(view: View, ancestor: View): Promise<number> {
  return new Promise((resolve) => view.measureLayout(ancestor, (_left, top) => resolve(top)));
}

interface FormScrollViewProps {
  /** Each increase scrolls to the topmost `FieldError`. */
  invalidSubmitCount: number;
  children: ReactNode;
}

export function FormScrollView({ invalidSubmitCount, children }: FormScrollViewProps): ReactNode {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const [errorViews] = useState(() => new Set<View>());

  useEffect(() => {
    async function scrollToFirstError(): Promise<void> {
      const content = contentRef.current;
      if (!content || errorViews.size === 0) {
        return;
      }
      const offsets = await Promise.all(
        [...errorViews].map((view) => measureTopOffset(view, content)),
      );
      scrollViewRef.current?.scrollTo({
        y: Math.max(Math.min(...offsets) - ERROR_SCROLL_MARGIN, 0),
      });
    }
    // The fields receive their errors after the submit handler, so measuring waits one frame.
    const frameId = requestAnimationFrame(scrollToFirstError);
    return () => cancelAnimationFrame(frameId);
  }, [errorViews, invalidSubmitCount]);

  return (
    <ScreenScrollView scrollViewRef={scrollViewRef} contentRef={contentRef}>
      <ErrorViewsContext value={errorViews}>{children}</ErrorViewsContext>
    </ScreenScrollView>
  );
}
