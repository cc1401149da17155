import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { type Tone, TONE_COLORS } from '../theme/colors';
import { radius } from '../theme/metrics';
import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'primary' }: IconTileProps): ReactNode {
  const { colors } = useTheme();
  const { content, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.tile, { backgroundColor: colors[container] }]}>
      <Icon name={icon} color={content} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
  },
});
