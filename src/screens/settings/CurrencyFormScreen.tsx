import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { currencyFormSchema } from '../../domain/currencyForm';
import { formatPrice } from '../../domain/price';
import { useOperation } from '../../hooks/useOperation';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { useSettings } from '../../hooks/useSettings';
import type { RootScreenProps } from '../../navigation/types';
import { changeSettings } from '../../operations/settingsOperations';

const EXAMPLE_PRICE_MINOR = 275_000;

export function CurrencyFormScreen({ navigation }: RootScreenProps<'CurrencyForm'>): ReactNode {
  const { currencySymbol } = useSettings();
  const runChangeSettings = useOperation(changeSettings);
  const form = useSchemaForm(currencyFormSchema, { currencySymbol });
  const typedSymbol = useWatch({ control: form.control, name: 'currencySymbol' });

  return (
    <FormScreen
      form={form}
      title="Custom currency"
      saveLabel="Save symbol"
      onSave={runChangeSettings}
      onSaved={navigation.goBack}
    >
      <Card>
        <TextField
          control={form.control}
          name="currencySymbol"
          label="Symbol"
          hint={`Prices will look like ${formatPrice(EXAMPLE_PRICE_MINOR, typedSymbol.trim())}. Amounts are not converted.`}
          autoFocus
          selectTextOnFocus
          autoCapitalize="none"
          autoCorrect={false}
        />
      </Card>
    </FormScreen>
  );
}
