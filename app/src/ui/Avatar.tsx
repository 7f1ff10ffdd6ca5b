import type { ReactNode } from 'react';
import type { ViewProps } from 'react-native';
import { Photo } from './Photo';
import { Text } from './Text';
import { getTint, RADIUS } from './theme';

export type Person = {
  displayName: string | null;
  photoId?: string | null;
  id?: string | null;
  /** Takes precedence over `id`, which then identifies a seat or an entry. Null for a guest. */
  userId?: string | null;
};

/** Returns the same tint for a person on every screen: by their id, or by the name of a guest. */
function getPersonTint({ id, userId = id, displayName }: Person) {
  return getTint(userId ?? displayName ?? '');
}

function getInitials({ displayName }: Person, initialCount: number): string {
  return (displayName ?? '?')
    .split(/\s+/, initialCount)
    .map((word) => Array.from(word)[0])
    .join('');
}

type AvatarProps = {
  user: Person;
  size?: number;
  initialCount?: 1 | 2;
  style?: ViewProps['style'];
  /** A drawing behind the initials. */
  children?: ReactNode;
};

export function Avatar({ user, size = 40, initialCount = 2, style, children }: AvatarProps) {
  const { fill, text } = getPersonTint(user);
  return (
    <Photo
      photoId={user.photoId}
      style={[
        { width: size, height: size, borderRadius: RADIUS.round, backgroundColor: fill },
        style,
      ]}
      placeholder={
        <>
          {children}
          <Text
            variant="title"
            allowFontScaling={false}
            style={{ color: text, fontSize: Math.max(10, size * 0.36), lineHeight: size * 0.6 }}
          >
            {getInitials(user, initialCount)}
          </Text>
        </>
      }
    />
  );
}
