import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { PhotoImage } from '../../components/PhotoImage';
import { radius } from '../../theme/metrics';

interface KitRowProps {
  name: string;
  coverFileUri: string | null;
  subtitle: string;
  onPress: () => void;
}

export function KitRow({ name, coverFileUri, subtitle, onPress }: KitRowProps): ReactNode {
  return (
    <ListRow
      aria-label={`${name}, ${subtitle}`}
      leading={<PhotoImage fileUri={coverFileUri} style={styles.cover} />}
      title={name}
      subtitle={subtitle}
      hasChevron
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  cover: { width: 44, height: 44, borderRadius: radius.control },
});
