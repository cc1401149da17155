import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSheetStore } from '../../stores/sheetStore';
import { Sheet } from './Sheet';

/** Renders the sheet of `openSheet` above `children`, which it hides from screen readers. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const sheet = useSheetStore((state) => state.sheet);
  return (
    <>
      <View aria-hidden={sheet?.isOpen ?? false} collapsable={false} style={styles.background}>
        {children}
      </View>
      {sheet && <Sheet key={sheet.id} sheet={sheet} />}
    </>
  );
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
