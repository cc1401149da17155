import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';
import { useDependencies } from '../context/DependenciesContext';
import type { OperationContext, OperationResult } from '../operations/operationContext';
import { describeWriteError } from '../operations/writeErrors';
import { showError } from '../stores/snackbarStore';
import { refreshQueries } from './queryClient';

/**
 * Binds a write to the database and services. After a success every query is refreshed. A failure
 * shows in the snackbar. The returned function keeps working after its component unmounts.
 */
export function useOperation<Arguments extends unknown[], Value>(
  operation: (
    context: OperationContext,
    ...operationArguments: Arguments
  ) => Value | Promise<Value>,
): (...operationArguments: Arguments) => Promise<OperationResult<Value>> {
  const context = useDependencies();
  const queryClient = useQueryClient();

  return useCallback(
    async (...operationArguments) => {
      try {
        const value = await operation(context, ...operationArguments);
        await refreshQueries(queryClient);
        return { isSuccess: true, value };
      } catch (error) {
        showError(describeWriteError(error, context.services.files));
        return { isSuccess: false };
      }
    },
    [context, operation, queryClient],
  );
}
