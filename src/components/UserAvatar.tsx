import { colors, radii, TONES, type Tone } from '@/theme';
import type { User } from '@domain/accounts/user';
import { sumValues } from '@domain/math';

import { MediaImage } from './MediaImage';
import { AppText } from './ui';

const AVATAR_TONES: Tone[] = ['green', 'blue', 'amber', 'violet', 'gold'];

interface UserAvatarProps {
  user: Pick<User, 'displayName' | 'avatarMediaId'>;
  size?: number;
}

function getInitials(displayName: string): string {
  const initials = displayName.split(' ').map(word => [...word][0]);
  return [initials[0], initials.slice(1).pop()].join('').toUpperCase();
}

function selectTone(displayName: string): Tone {
  const checksum = sumValues(
    [...displayName].map((character, index) => character.charCodeAt(0) * (index + 1)),
  );
  return AVATAR_TONES[checksum % AVATAR_TONES.length] ?? 'green';
}

export function UserAvatar({ user: { displayName, avatarMediaId }, size = 40 }: UserAvatarProps) {
  const { background, foreground } = TONES[selectTone(displayName)];
  return (
    <MediaImage
      locator={avatarMediaId === null ? null : { mediaId: avatarMediaId }}
      placeholder={
        <AppText
          variant="bodyStrong"
          color={foreground}
          allowFontScaling={false}
          style={{ fontSize: size * 0.35, lineHeight: size * 0.5 }}
        >
          {getInitials(displayName)}
        </AppText>
      }
      style={{
        width: size,
        height: size,
        borderRadius: radii.pill,
        backgroundColor: colors[background],
      }}
    />
  );
}
