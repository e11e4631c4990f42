import { Image, StyleSheet, View } from 'react-native';

import { resolveApiUrl } from '../api/client';
import { layout, radius, tones } from '../theme';
import { getInitials } from '../utils/text';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES = ['primary', 'warning', 'info', 'expense'] as const;

interface AvatarProps {
  /** Null for a deleted user. */
  name: string | null | undefined;
  photoUrl?: string | null;
  size?: number;
}

function selectTone(name: string) {
  const checksum = Array.from(name).reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'primary';
}

/** The initials stay under the photo, so they show while it loads and when it fails to. */
export function Avatar({ name, photoUrl, size = 48 }: AvatarProps) {
  const tone = tones[name ? selectTone(name) : 'neutral'];
  const initialsStyle = { color: tone.color, fontSize: size * 0.36, lineHeight: size * 0.48 };
  return (
    <View
      aria-hidden
      style={[layout.center, styles.avatar, { width: size, height: size, backgroundColor: tone.background }]}
    >
      {name ? (
        <Text variant="section" allowFontScaling={false} style={initialsStyle}>
          {getInitials(name)}
        </Text>
      ) : (
        <Icon name="account" size={size / 2} color="textSecondary" />
      )}
      {photoUrl ? <Image source={{ uri: resolveApiUrl(photoUrl) }} style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radius.full, overflow: 'hidden' },
});
