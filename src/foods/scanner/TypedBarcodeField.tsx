import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { z } from 'zod';

import { TextField } from '../../components/form/TextField';
import { IconButton } from '../../components/IconButton';
import { SPACING } from '../../theme/tokens';
import { parseBarcodeField } from '../barcodeField';

const barcodeFormSchema = z
  .object({ barcode: z.string() })
  .transform(({ barcode }, context) => ({ barcode: parseBarcodeField(barcode, context) }));

export function TypedBarcodeField({ onBarcode }: { onBarcode(barcode: string): void }) {
  const { control, handleSubmit } = useForm({
    defaultValues: { barcode: '' },
    resolver: zodResolver(barcodeFormSchema),
  });
  const submitBarcode = handleSubmit(({ barcode }) => {
    Keyboard.dismiss();
    onBarcode(barcode);
  });
  return (
    <TextField
      control={control}
      name="barcode"
      label="Or type the barcode"
      placeholder="8 to 13 digits"
      keyboardType="number-pad"
      returnKeyType="search"
      onSubmitEditing={() => submitBarcode()}
      trailing={
        <IconButton
          icon="arrow-forward-circle"
          label="Look up"
          color="primary"
          onPress={() => submitBarcode()}
          style={styles.button}
        />
      }
    />
  );
}

const styles = StyleSheet.create({ button: { marginRight: -SPACING.md } });
