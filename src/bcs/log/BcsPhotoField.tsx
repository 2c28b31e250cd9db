import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { Field } from '../../components/form/Field';
import { PhotoField } from '../../components/form/PhotoField';
import { Icon } from '../../components/Icon';
import { Photo } from '../../components/Photo';
import { useIsFeatureAllowed } from '../../premium/useGates';
import { RADII } from '../../theme/tokens';
import { useColors } from '../../theme/useColors';
import { LockedPhotosNotice } from '../photos/LockedPhotosNotice';
import type { BcsFormValues } from './bcsForm';

const LABEL = 'Photo (optional)';

function PhotoPreview({ uri }: { uri: string | null }) {
  const colors = useColors();
  if (uri) return <Photo uri={uri} label="Photo for this score" style={styles.preview} />;
  return (
    <View style={[styles.preview, styles.empty, { backgroundColor: colors.surfaceMuted }]}>
      <Icon name="camera-outline" color="textMuted" />
    </View>
  );
}

/** Without premium, a stored photo stays in the form's values and is not shown. */
export function BcsPhotoField({ control }: { control: Control<BcsFormValues, unknown, unknown> }) {
  const isAllowed = useIsFeatureAllowed('bcsPhotos');
  const photo = useWatch({ control, name: 'photo' });
  // If premium lapses while the form is open, a picked photo must stay removable, because it blocks Save.
  const hasPickedPhoto = !!photo && 'pickedUri' in photo;

  if (!isAllowed && !hasPickedPhoto) {
    return (
      <Field label={LABEL}>
        <LockedPhotosNotice hiddenPhotoCount={photo ? 1 : 0} />
      </Field>
    );
  }
  return (
    <PhotoField
      control={control}
      name="photo"
      label={LABEL}
      hint="The same angle each time makes changes easier to see."
      renderPreview={(uri) => <PhotoPreview uri={uri} />}
    />
  );
}

const styles = StyleSheet.create({
  preview: { width: 88, height: 88, borderRadius: RADII.field },
  empty: { alignItems: 'center', justifyContent: 'center' },
});
