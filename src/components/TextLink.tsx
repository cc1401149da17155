import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '../theme/colors';
import { MIN_TOUCH_SIZE, spacing } from '../theme/metrics';
import { typography } from '../theme/typography';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';

const VERTICAL_PADDING = (MIN_TOUCH_SIZE - typography.smallStrong.lineHeight) / 2;

interface TextLinkProps {
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Marks the link where its color equals that of the text around it. */
  isUnderlined?: boolean;
}

/** An inline action. Negative margins give it a full touch target in the space of one text line. */
export function TextLink({
  label,
  onPress,
  color = 'primary',
  isUnderlined = false,
}: TextLinkProps): ReactNode {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={styles.link}>
      <AppText variant="smallStrong" color={color} style={isUnderlined && styles.underlined}>
        {label}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexShrink: 1,
    paddingVertical: VERTICAL_PADDING,
    marginVertical: -VERTICAL_PADDING,
    paddingHorizontal: spacing.sm,
    marginHorizontal: -spacing.sm,
  },
  underlined: { textDecorationLine: 'underline' },
});
