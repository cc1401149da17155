import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { MIN_TOUCH_SIZE, radius, spacing } from '../theme/metrics';
import { AppTextInput } from './AppTextInput';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

/** Each word becomes a SQL condition, and SQLite limits the depth of an expression to 1,000. */
const MAX_QUERY_LENGTH = 200;

interface SearchFieldProps {
  /** Also the accessibility label. */
  placeholder: string;
  query: string;
  onChange: (query: string) => void;
}

export function SearchField({ placeholder, query, onChange }: SearchFieldProps): ReactNode {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const borderColor = isFocused ? colors.primary : colors.outline;
  return (
    <View style={[styles.field, { backgroundColor: colors.surface, borderColor }]}>
      <Icon name="search-outline" />
      <AppTextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={query}
        onChangeText={onChange}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={styles.input}
      />
      {query !== '' && (
        <IconButton icon="close-circle" label="Clear search text" onPress={() => onChange('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  input: { minHeight: MIN_TOUCH_SIZE },
});
