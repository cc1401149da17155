import { useIsFocused } from '@react-navigation/native';
import { useServices } from '../context/DependenciesContext';
import { getCollectionStats } from '../database/statsRepository';
import { type CollectionStats, listRecentMonths } from '../domain/stats';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useStats(): CollectionStats {
  const months = listRecentMonths(useServices().getCurrentTime());
  // The aggregates scan whole tables, so a write on another tab must not wait for them.
  const isSubscribed = useIsFocused();
  return useDatabaseQuery(['stats', months], (database) => getCollectionStats(database, months), {
    isSubscribed,
  });
}
