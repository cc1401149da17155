import { useRef } from 'react';

/** Returns a handler that ignores presses while `runAction` is pending, as in a double tap. */
export function useExclusiveAction<Arguments extends unknown[]>(
  runAction: (...actionArguments: Arguments) => Promise<void>,
): typeof runAction {
  const isRunningRef = useRef(false);

  return async (...actionArguments) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    try {
      await runAction(...actionArguments);
    } finally {
      isRunningRef.current = false;
    }
  };
}
