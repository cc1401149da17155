import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { requestConfirmation } from '../sheets/showDialog';

interface DiscardGuard {
  /** Lets the screen close without a question and without `onDiscard`. Call it after a save. */
  disableGuard: () => void;
}

/**
 * Asks before a screen with unsaved changes closes, by button, gesture or Android Back.
 * `onDiscard` runs whenever the screen closes without a save, with or without changes.
 */
export function useDiscardGuard(hasChanges: boolean, onDiscard?: () => void): DiscardGuard {
  const navigation = useNavigation();
  const isEnabledRef = useRef(true);

  usePreventRemove(hasChanges, async ({ data }) => {
    if (isEnabledRef.current) {
      const isConfirmed = await requestConfirmation({
        title: 'Discard changes?',
        message: 'What you entered here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      });
      if (!isConfirmed) {
        return;
      }
      onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        if (isEnabledRef.current && !hasChanges) {
          onDiscard?.();
        }
      }),
    [hasChanges, navigation, onDiscard],
  );

  return {
    disableGuard: () => {
      isEnabledRef.current = false;
    },
  };
}
