import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { Notice } from '../../components/Notice';
import { KIT_STATUS_LABELS } from '../../domain/kit';
import type { KitFormValues, KitInput } from '../../domain/kitForm';
import { joinDetails } from '../../domain/textFormat';
import { useDuplicateKit } from '../../hooks/useKits';

interface DuplicateKitNoticeProps {
  control: Control<KitFormValues, unknown, KitInput>;
  editedKitId: string;
  /** Runs before the duplicate opens above the form. */
  onBeforeLeave: () => void;
}

export function DuplicateKitNotice({
  control,
  editedKitId,
  onBeforeLeave,
}: DuplicateKitNoticeProps): ReactNode {
  const navigation = useNavigation();
  const name = useWatch({ control, name: 'name' });
  const kit = useDuplicateKit(name, editedKitId);

  function openKit(kitId: string): void {
    onBeforeLeave();
    navigation.navigate('KitDetail', { kitId });
  }

  if (!kit) {
    return null;
  }
  return (
    <Notice
      icon="copy-outline"
      title="You may already own this"
      message={joinDetails([kit.name, kit.grade, KIT_STATUS_LABELS[kit.status]])}
      action={{ label: 'View', onPress: () => openKit(kit.id) }}
    />
  );
}
