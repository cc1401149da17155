import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { TextLink } from './TextLink';
import { useFontScale } from './useFontScale';

/** With less room than this for the text, the action wraps below it. */
const MIN_TEXT_WIDTH = 160;

interface NoticeProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: { label: string; onPress: () => void };
}

export function Notice({ icon, title, message, tone = 'warning', action }: NoticeProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  const flexBasis = MIN_TEXT_WIDTH * useFontScale();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} />
      <View style={styles.content}>
        <View style={[styles.text, { flexBasis }]}>
          <AppText variant="smallStrong" color={content}>
            {title}
          </AppText>
          {message ? (
            <AppText variant="small" color={content}>
              {message}
            </AppText>
          ) : null}
        </View>
        {action && <TextLink {...action} color={content} isUnderlined />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderRadius: radius.control,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
  },
  text: { flexGrow: 1, flexShrink: 1 },
});
