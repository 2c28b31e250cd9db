import { useState, type ReactNode } from 'react';
import { Image, StyleSheet, View, type ImageStyle, type StyleProp } from 'react-native';

import { useColors } from '../theme/useColors';
import { Icon } from './Icon';

type Props = {
  uri: string;
  label: string;
  style: StyleProp<ImageStyle>;
  resizeMode?: 'cover' | 'contain';
  /** Replaces the default placeholder of a missing file. */
  fallback?: ReactNode;
};

export function Photo({ uri, label, style, resizeMode = 'cover', fallback }: Props) {
  const colors = useColors();
  const [failedUri, setFailedUri] = useState<string>();
  if (uri !== failedUri) {
    return (
      <Image
        accessible
        aria-label={label}
        source={{ uri }}
        resizeMode={resizeMode}
        style={style}
        onError={() => setFailedUri(uri)}
      />
    );
  }
  return (
    fallback ?? (
      <View
        accessible
        role="img"
        aria-label="Photo not available"
        style={[styles.placeholder, { backgroundColor: colors.surfaceMuted }, style]}
      >
        <Icon name="image-outline" color="textMuted" />
      </View>
    )
  );
}

const styles = StyleSheet.create({
  placeholder: { alignItems: 'center', justifyContent: 'center' },
});
