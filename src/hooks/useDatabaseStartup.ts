import { useEffect, useState } from 'react';
import { openDatabase } from '../database/openDatabase';
import type { OperationContext } from '../operations/operationContext';
import type { PlatformServices } from '../services/platformServices';

type DatabaseStartup =
  | { status: 'opening' }
  | { status: 'open'; dependencies: OperationContext }
  | { status: 'failed'; retry: () => void };

export function useDatabaseStartup(services: PlatformServices): DatabaseStartup {
  const [startup, setStartup] = useState<DatabaseStartup>({ status: 'opening' });

  useEffect(() => {
    async function connectDatabase(): Promise<void> {
      try {
        const database = await openDatabase(services);
        setStartup({ status: 'open', dependencies: { database, services } });
      } catch (error) {
        console.warn('Could not open the database', error);
        setStartup({ status: 'failed', retry: retryConnection });
      }
    }
    function retryConnection(): void {
      setStartup({ status: 'opening' });
      void connectDatabase();
    }
    void connectDatabase();
  }, [services]);

  return startup;
}
