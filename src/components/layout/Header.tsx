import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { brandColors } from '../../theme/colors';
import { COMPACT_MAX_FONT_SCALE, MIN_TOUCH_SIZE, radius, spacing } from '../../theme/metrics';
import { AppPressable } from '../AppPressable';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconButton } from '../IconButton';
import { LogoMark } from '../LogoMark';
import { useGoBack } from '../useGoBack';

interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Omits the bar's own background. The screen behind it must be dark. */
  isTransparent?: boolean;
  /** `HeaderButton` elements. */
  children?: ReactNode;
}

interface HeaderBarProps extends HeaderProps {
  leading: ReactNode;
  titleVariant: 'title' | 'subtitle';
}

function HeaderBar({
  title,
  subtitle,
  isTransparent = false,
  leading,
  titleVariant,
  children,
}: HeaderBarProps): ReactNode {
  const insets = useSafeAreaInsets();
  const textProps = { numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE };
  return (
    <View style={[!isTransparent && styles.bar, { paddingTop: insets.top }]}>
      <View style={styles.row}>
        {leading}
        <View style={styles.titles}>
          <AppText {...textProps} role="heading" variant={titleVariant} color="onNavigationBar">
            {title}
          </AppText>
          {subtitle ? (
            <AppText {...textProps} variant="caption" color="navigationInactive">
              {subtitle}
            </AppText>
          ) : null}
        </View>
        {children}
      </View>
    </View>
  );
}

export function BrandHeader(props: HeaderProps): ReactNode {
  const logo = (
    <View style={styles.logo}>
      <LogoMark size={34} />
    </View>
  );
  return <HeaderBar {...props} titleVariant="title" leading={logo} />;
}

/** The header of a tab: the logo, the title and the Settings button. */
export function TabHeader({ children, ...props }: HeaderProps): ReactNode {
  const navigation = useNavigation();
  return (
    <BrandHeader {...props}>
      {children}
      <HeaderButton
        icon="settings-outline"
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </BrandHeader>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** Shows Close in place of Back, for forms and other self-contained tasks. */
  isModal?: boolean;
}

export function StackHeader({ isModal = false, ...props }: StackHeaderProps): ReactNode {
  const goBack = useGoBack();
  const backButton = (
    <IconButton
      icon={isModal ? 'close' : 'chevron-back'}
      label={isModal ? 'Close' : 'Back'}
      iconSize={24}
      color="onNavigationBar"
      onPress={goBack}
    />
  );
  return <HeaderBar {...props} titleVariant="subtitle" leading={backButton} />;
}

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function HeaderButton({ icon, label, onPress }: HeaderButtonProps): ReactNode {
  return (
    <AppPressable aria-label={label} onPress={() => onPress()} style={styles.touchTarget}>
      <View style={styles.button}>
        <Icon name={icon} color="onNavigationBar" />
      </View>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  bar: {
    backgroundColor: brandColors.navigationBar,
    borderBottomWidth: 1,
    borderBottomColor: brandColors.navigationSurface,
  },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: 60,
    paddingLeft: 6,
    paddingRight: 13,
  },
  logo: { paddingLeft: 10, paddingRight: spacing.sm },
  titles: { flex: 1 },
  touchTarget: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, padding: 3 },
  button: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: brandColors.navigationSurface,
  },
});
