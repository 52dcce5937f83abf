import { Image, type ImageSource } from 'expo-image';
import { StyleSheet } from 'react-native';

import { getInitials } from '@/lib/format-text';
import type { Tone } from '@/theme/theme';

import { Box } from './Box';
import { Icon } from './Icon';
import { Text } from './Text';

const AVATAR_TONES: Tone[] = ['info', 'violet', 'success', 'accent'];

interface AvatarProps {
  name: string;
  /** Covers the initials once it has loaded. */
  photo?: ImageSource;
  size?: number;
  tone?: Tone;
}

/** A person's photo, or their initials in a colour that is stable for `name`. */
export function Avatar({ name, photo, size = 44, tone = getNameTone(name) }: AvatarProps) {
  const initials = getInitials(name);
  return (
    <Box
      aria-hidden
      width={size}
      height={size}
      alignItems="center"
      justifyContent="center"
      borderRadius="pill"
      overflow="hidden"
      backgroundColor={`${tone}Tint`}
    >
      {initials ? (
        <Text
          variant="button"
          color={tone}
          fontSize={Math.round(size * 0.36)}
          lineHeight={Math.round(size * 0.5)}
          allowFontScaling={false}
        >
          {initials}
        </Text>
      ) : (
        <Icon name="person" size={size * 0.45} color={tone} />
      )}
      {photo && (
        <Image
          accessibilityLabel=""
          source={photo}
          recyclingKey={photo.uri}
          cachePolicy="memory"
          style={StyleSheet.absoluteFill}
        />
      )}
    </Box>
  );
}

function getNameTone(name: string): Tone {
  const checksum = [...name].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'info';
}
