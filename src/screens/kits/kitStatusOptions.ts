import type { IconName } from '../../components/Icon';
import { KIT_STATUS_TONES } from '../../components/KitStatusBadge';
import type { Option } from '../../components/sheets/chooseOption';
import { KIT_STATUS_LABELS, KIT_STATUSES, type KitStatus } from '../../domain/kit';

const KIT_STATUS_ICONS: Record<KitStatus, IconName> = {
  unopened: 'cube-outline',
  in_progress: 'construct-outline',
  completed: 'trophy-outline',
  on_hold: 'pause-circle-outline',
};

export const KIT_STATUS_OPTIONS: Option<KitStatus>[] = KIT_STATUSES.map((status) => ({
  value: status,
  label: KIT_STATUS_LABELS[status],
  icon: KIT_STATUS_ICONS[status],
  tone: KIT_STATUS_TONES[status],
}));
