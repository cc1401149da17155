import { useRef } from 'react';

/** Returns a handler that ignores presses while `runAction` is pending, as in a double tap. */
export function useExclusiveAction(runAction: () => Promise<void>): () => Promise<void> {
  const isRunningRef = useRef(false);

  return async () => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await runAction();
    } finally {
      isRunningRef.current = false;
    }
  };
}
