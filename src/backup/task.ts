import { waitForTimeout } from '../domain/waitForTimeout';

/** A timer costs up to a frame in React Native, so a task yields by elapsed time, not per step. */
const TIME_SLICE_MS = 50;

export interface TaskProgress {
  /** `reading` counts bytes, `validating` counts records, and the others count photos. */
  phase: 'measuring' | 'writing' | 'reading' | 'validating';
  completedCount: number;
  totalCount: number;
}

/** Long work on the JavaScript thread, which file handles and SQLite block. */
export interface Task {
  /**
   * Call it between steps. Once the time slice has elapsed, it reports `progress` and yields to
   * the event loop. It throws if the task is canceled.
   */
  yieldIfDue(progress?: TaskProgress): Promise<void>;
}

interface TaskOptions {
  signal?: AbortSignal;
  onProgress?: (progress: TaskProgress) => void;
}

export class TaskCanceledError extends Error {}

export function createTask({ signal, onProgress }: TaskOptions = {}): Task {
  let sliceStartMs = performance.now();
  return {
    async yieldIfDue(progress) {
      if (performance.now() - sliceStartMs >= TIME_SLICE_MS) {
        if (progress) {
          onProgress?.(progress);
        }
        await waitForTimeout(0);
        sliceStartMs = performance.now();
      }
      // React Native's AbortSignal has no throwIfAborted.
      if (signal?.aborted) {
        throw new TaskCanceledError('The signal of the task is aborted');
      }
    },
  };
}
