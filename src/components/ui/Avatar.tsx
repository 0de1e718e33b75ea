import { useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import { createThemedStyles, getTintByKey, useTheme } from '../../theme';
import { Icon } from './Icon';

export interface AvatarProps {
  /** One or two letters; an empty string shows a person icon. */
  initials: string;
  /** Picks a stable tint; defaults to `initials`. */
  tintKey?: string;
  photoUri?: string | null;
  /** 28 in a table row, 44 (default) in a list, 72 on the card. */
  size?: number;
  shape?: 'round' | 'square';
}

/** A decorative photo, or initials on a tint when the photo is missing or unreadable. */
export function Avatar({
  initials,
  tintKey = initials,
  photoUri,
  size = 44,
  shape = 'round',
}: AvatarProps) {
  const styles = useStyles();
  const tint = getTintByKey(useTheme(), tintKey);
  const [failedUri, setFailedUri] = useState<string | null>(null);
  const frameStyle = {
    width: size,
    height: size,
    borderRadius: Math.round(size * (shape === 'round' ? 0.5 : 0.27)),
    backgroundColor: tint.fill,
  };
  const textStyle = { color: tint.text, fontSize: Math.round(size * 0.39) };
  const hasPhoto = !!photoUri && photoUri !== failedUri;
  return (
    <View
      aria-hidden
      style={[styles.frame, frameStyle, hasPhoto && styles.clip]}
    >
      {hasPhoto ? (
        <Image
          source={{ uri: photoUri }}
          onError={() => setFailedUri(photoUri)}
          style={StyleSheet.absoluteFill}
        />
      ) : initials ? (
        <Text allowFontScaling={false} style={[styles.initials, textStyle]}>
          {initials}
        </Text>
      ) : (
        <Icon
          name="account-outline"
          size={size * 0.56}
          style={{ color: tint.text }}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ fontWeights }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  // A rounded clip is costly to paint, and only a photo needs it.
  clip: { overflow: 'hidden' },
  initials: { fontWeight: fontWeights.semibold },
}));
