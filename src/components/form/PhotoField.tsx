import { useState, type ReactNode } from 'react';
import { useController, type FieldValues } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { getPhotoUri } from '../../files/photos';
import type { PhotoSource } from '../../services/photoPicker';
import { useServices } from '../../services/ServicesContext';
import { SPACING } from '../../theme/tokens';
import { Button } from '../Button';
import { Notice } from '../Notice';
import { Field } from './Field';
import type { FieldProps } from './fieldProps';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  renderPreview(uri: string | null): ReactNode;
};

/** A field whose value is a `PhotoValue`, from the camera or the library. */
export function PhotoField<Values extends FieldValues>({
  control,
  name,
  label,
  hint,
  renderPreview,
}: Props<Values>) {
  const { photoPicker, files, openSystemSettings } = useServices();
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const [failure, setFailure] = useState<'denied' | 'error' | null>(null);

  async function pickPhoto(source: PhotoSource) {
    try {
      const result = await photoPicker.pickPhoto(source);
      setFailure(result.status === 'denied' ? 'denied' : null);
      if (result.status === 'picked') onChange({ pickedUri: result.uri });
    } catch {
      setFailure('error');
    }
  }

  return (
    <Field
      label={label}
      hint={hint}
      error={failure === 'error' ? 'That photo could not be opened. Try another one.' : undefined}
    >
      <View style={styles.row}>
        {renderPreview(value ? getPhotoUri(files, value) : null)}
        <View style={styles.actions}>
          <Button
            variant="text"
            icon="camera-outline"
            label="Take photo"
            onPress={() => pickPhoto('camera')}
            style={styles.action}
          />
          <Button
            variant="text"
            icon="images-outline"
            label="Choose photo"
            onPress={() => pickPhoto('library')}
            style={styles.action}
          />
          {value ? (
            <Button
              variant="text"
              color="danger"
              icon="trash-outline"
              label="Remove photo"
              onPress={() => onChange(null)}
              style={styles.action}
            />
          ) : null}
        </View>
      </View>
      {failure === 'denied' && (
        <Notice
          tone="warning"
          title="The camera is off for Tabbyweight"
          actions={[{ label: 'Open settings', onPress: openSystemSettings }]}
        >
          Allow it in your phone’s settings to take a photo, or choose one that you already have.
        </Notice>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.lg },
  actions: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg },
  action: { maxWidth: '100%', justifyContent: 'flex-start' },
});
