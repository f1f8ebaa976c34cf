import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { avatarColors } from '../theme/colors';
import { radii } from '../theme/layout';
import { CoverPhoto } from './CoverPhoto';
import { Text } from './Text';

interface AvatarProps {
  user: { nickname: string; avatarUrl?: string | null };
  size?: number;
}

/** The user's photo, or their initial on a colour derived from the nickname. */
export function Avatar({ user, size = 44 }: AvatarProps): ReactElement {
  const characters = [...user.nickname];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = avatarColors[checksum % avatarColors.length];

  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size, backgroundColor }]}>
      <Text
        variant="heading"
        color="onAvatar"
        allowFontScaling={false}
        style={{ fontSize: size * 0.4, lineHeight: size * 0.52 }}
      >
        {characters[0]?.toUpperCase()}
      </Text>
      <CoverPhoto photoUrl={user.avatarUrl} size="thumbnail" />
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    overflow: 'hidden',
  },
});
