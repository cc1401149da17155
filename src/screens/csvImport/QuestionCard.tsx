import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import type { Option } from '../../components/sheets/chooseOption';
import { spacing } from '../../theme/metrics';

interface QuestionCardProps<Value> {
  title: string;
  options: Option<Value>[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

export function QuestionCard<Value>({
  title,
  options,
  selectedValue,
  onSelect,
}: QuestionCardProps<Value>): ReactNode {
  return (
    <Card style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {title}
      </AppText>
      <View role="radiogroup" aria-label={title} style={styles.chips}>
        {options.map(({ value, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={value === selectedValue}
            onPress={() => onSelect(value)}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
