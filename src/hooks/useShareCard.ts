import { useNavigation } from '@react-navigation/native';
import { type RefObject, useState } from 'react';
import { AccessibilityInfo, type View } from 'react-native';
import { useServices } from '../context/DependenciesContext';
import { listShareCardPaints } from '../database/galleryRepository';
import type { ShareCardContent } from '../domain/shareCard';
import { exportShareCard } from '../operations/galleryOperations';
import { DISK_FULL_MESSAGE, isDiskFullError } from '../operations/writeErrors';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useKit } from './useKits';
import { useStageCount } from './useStages';

const SHARE_FAILED_MESSAGE = 'Could not share the card';

export function useShareCardContent(kitId: string): ShareCardContent | null {
  const kit = useKit(kitId);
  const stageCount = useStageCount(kitId);
  const paints = useDatabaseQuery(['shareCardPaints', kitId], (database) =>
    listShareCardPaints(database, kitId),
  );
  return kit && { kit, stageCount, paints };
}

interface CardSharing {
  shareCard: () => Promise<void>;
  isCapturing: boolean;
  errorMessage: string | null;
}

export function useCardSharing(cardRef: RefObject<View | null>): CardSharing {
  const services = useServices();
  const navigation = useNavigation();
  const [isCapturing, setIsCapturing] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function shareCard(): Promise<void> {
    setIsCapturing(true);
    setErrorMessage(null);
    try {
      const file = await exportShareCard(services, cardRef).finally(() => setIsCapturing(false));
      if (navigation.isFocused()) {
        await services.sharing.shareFile(file, 'image/png');
      }
    } catch (error) {
      const isDiskFull = isDiskFullError(error, services.files);
      const message = isDiskFull ? DISK_FULL_MESSAGE : SHARE_FAILED_MESSAGE;
      setErrorMessage(message);
      AccessibilityInfo.announceForAccessibility(message);
    }
  }

  return { shareCard, isCapturing, errorMessage };
}
