import { type ReactNode, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createStore, type StoreApi, useStore } from 'zustand';
import { createTask, type Task, type TaskProgress } from '../../backup/task';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ProgressBar } from '../../components/ProgressBar';
import { useTheme } from '../../context/ThemeContext';
import { waitForTimeout } from '../../domain/waitForTimeout';
import type { PlatformServices } from '../../services/platformServices';
import { openSheet } from '../../stores/sheetStore';
import { spacing } from '../../theme/metrics';
import { describeProgress } from './backupMessages';

const KEEP_OPEN_MESSAGE = 'Keep Spruebook open until this finishes.';

/** Lets a sheet appear before synchronous work blocks the JavaScript thread. */
const SHEET_OPENING_DELAY_MS = 300;

interface ProgressContentProps {
  progressStore: StoreApi<{ progress: TaskProgress | null }>;
  onCancel: () => void;
}

function ProgressContent({ progressStore, onCancel }: ProgressContentProps): ReactNode {
  const { progress } = useStore(progressStore);
  const [isCanceling, setIsCanceling] = useState(false);

  function handleCancel(): void {
    setIsCanceling(true);
    onCancel();
  }

  return (
    <>
      <AppText color="onSurfaceVariant">{KEEP_OPEN_MESSAGE}</AppText>
      <View style={styles.progress}>
        <ProgressBar
          label={progress ? describeProgress(progress) : 'Getting ready…'}
          fraction={progress ? progress.completedCount / progress.totalCount : 0}
        />
      </View>
      <Button
        label={isCanceling ? 'Cancelling…' : 'Cancel'}
        variant="outlined"
        isBusy={isCanceling}
        onPress={handleCancel}
      />
    </>
  );
}

function BusyContent({ label }: { label: string }): ReactNode {
  const { colors } = useTheme();
  return (
    <>
      <AppText color="onSurfaceVariant">{KEEP_OPEN_MESSAGE}</AppText>
      <ActivityIndicator
        aria-label={label}
        size="large"
        color={colors.primary}
        style={styles.spinner}
      />
    </>
  );
}

/** Blocks the app with a sheet and keeps the screen awake until `runWork` settles. */
async function runWithSheet<Result>(
  services: PlatformServices,
  { title, content }: { title: string; content: ReactNode },
  runWork: () => Promise<Result>,
): Promise<Result> {
  function setKeepAwake(isEnabled: boolean): void {
    // Android rejects the call while the app has no activity, which must not fail the work.
    services
      .setKeepAwake(isEnabled)
      .catch((error) => console.warn(`setKeepAwake(${isEnabled}) failed`, error));
  }

  const sheet = openSheet({ title, isDismissible: false, renderContent: () => content });
  setKeepAwake(true);
  try {
    return await runWork();
  } finally {
    setKeepAwake(false);
    sheet.dismiss();
  }
}

/** Shows a progress bar and Cancel, which makes the result reject with `TaskCanceledError`. */
export function runWithProgressSheet<Result>(
  services: PlatformServices,
  title: string,
  runTask: (task: Task) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const progressStore = createStore<{ progress: TaskProgress | null }>(() => ({ progress: null }));
  const task = createTask({
    signal: controller.signal,
    onProgress: (progress) => progressStore.setState({ progress }),
  });
  const content = (
    <ProgressContent progressStore={progressStore} onCancel={() => controller.abort()} />
  );
  return runWithSheet(services, { title, content }, () => runTask(task));
}

/** Shows a spinner during work that cannot be canceled. */
export function runWithBusySheet<Result>(
  services: PlatformServices,
  title: string,
  runWork: () => Promise<Result>,
): Promise<Result> {
  return runWithSheet(services, { title, content: <BusyContent label={title} /> }, async () => {
    await waitForTimeout(SHEET_OPENING_DELAY_MS);
    return runWork();
  });
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.sm },
  spinner: { paddingVertical: spacing.xl },
});
