import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { AppText } from '../../components/AppText';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { SectionHeader } from '../../components/SectionHeader';
import { chooseOption, type Option } from '../../components/sheets/chooseOption';
import type { ThemeMode } from '../../domain/settings';
import { useOperation } from '../../hooks/useOperation';
import { useSettings } from '../../hooks/useSettings';
import { changeSettings } from '../../operations/settingsOperations';

const CUSTOM_CURRENCY = 'custom';

const CURRENCY_OPTIONS: Option<string>[] = [
  { value: '$', label: 'Dollar ($)' },
  { value: '€', label: 'Euro (€)' },
  { value: '£', label: 'Pound (£)' },
  { value: '¥', label: 'Yen or yuan (¥)' },
  { value: '₩', label: 'Won (₩)' },
  { value: '₱', label: 'Philippine peso (₱)' },
  { value: '฿', label: 'Baht (฿)' },
  { value: CUSTOM_CURRENCY, label: 'Custom…' },
];

const THEME_OPTIONS: Record<ThemeMode, Option<ThemeMode>> = {
  system: { value: 'system', label: 'Same as phone', icon: 'phone-portrait-outline' },
  light: { value: 'light', label: 'Light', icon: 'sunny-outline' },
  dark: { value: 'dark', label: 'Dark', icon: 'moon-outline' },
};

export function PreferencesSection(): ReactNode {
  const navigation = useNavigation();
  const { currencySymbol, themeMode } = useSettings();
  const runChangeSettings = useOperation(changeSettings);

  async function handleCurrencyPress(): Promise<void> {
    const isListed = CURRENCY_OPTIONS.some((option) => option.value === currencySymbol);
    const chosenSymbol = await chooseOption({
      title: 'Currency symbol',
      options: CURRENCY_OPTIONS,
      selectedValue: isListed ? currencySymbol : CUSTOM_CURRENCY,
    });
    if (chosenSymbol === CUSTOM_CURRENCY) {
      navigation.navigate('CurrencyForm');
    } else if (chosenSymbol) {
      await runChangeSettings({ currencySymbol: chosenSymbol });
    }
  }

  async function handleAppearancePress(): Promise<void> {
    const chosenMode = await chooseOption({
      title: 'Appearance',
      options: Object.values(THEME_OPTIONS),
      selectedValue: themeMode,
    });
    if (chosenMode) {
      await runChangeSettings({ themeMode: chosenMode });
    }
  }

  return (
    <>
      <SectionHeader title="Preferences" />
      <RowCard>
        <ListRow
          leading={<IconTile icon="cash-outline" />}
          title="Currency symbol"
          subtitle="Prices are not converted"
          trailing={<AppText variant="bodyStrong">{currencySymbol}</AppText>}
          hasChevron
          onPress={handleCurrencyPress}
        />
        <ListRow
          leading={<IconTile icon="contrast-outline" />}
          title="Appearance"
          subtitle={THEME_OPTIONS[themeMode].label}
          hasChevron
          onPress={handleAppearancePress}
        />
      </RowCard>
    </>
  );
}
