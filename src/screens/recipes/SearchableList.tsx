import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { CardSegment } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { ListControls, ScreenList } from '../../components/layout/ScreenList';
import { SearchField } from '../../components/SearchField';
import type { PagedRows } from '../../hooks/useDatabaseQuery';
import { spacing } from '../../theme/metrics';

interface SearchableListProps<Row> {
  placeholder: string;
  query: string;
  onQueryChange: (query: string) => void;
  results: PagedRows<Row>;
  renderRow: (row: Row) => ReactNode;
  noResultsTitle: string;
  /** Replaces the "Clear search" button. */
  noResultsAction?: ReactNode;
  footnote?: string;
}

/** A search field above a card of paged rows, with its no-results state. */
export function SearchableList<Row extends { id: string }>({
  placeholder,
  query,
  onQueryChange,
  results: { rows, loadNextPage },
  renderRow,
  noResultsTitle,
  noResultsAction,
  footnote,
}: SearchableListProps<Row>): ReactNode {
  return (
    <>
      <ListControls>
        <SearchField placeholder={placeholder} query={query} onChange={onQueryChange} />
      </ListControls>
      {rows.length === 0 ? (
        <EmptyState
          isCompact
          icon="search-outline"
          title={noResultsTitle}
          message={`Nothing matches “${query.trim()}”.`}
        >
          {noResultsAction ?? (
            <Button label="Clear search" variant="outlined" onPress={() => onQueryChange('')} />
          )}
        </EmptyState>
      ) : (
        <ScreenList
          data={rows}
          keyExtractor={(row) => row.id}
          renderItem={({ item, index }) => (
            <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
              {renderRow(item)}
            </CardSegment>
          )}
          onEndReached={loadNextPage}
          scrollResetKey={query}
          ListFooterComponent={
            footnote ? (
              <AppText variant="caption" color="onSurfaceSubtle" style={styles.footnote}>
                {footnote}
              </AppText>
            ) : null
          }
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingTop: spacing.md },
});
