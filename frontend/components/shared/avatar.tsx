import type { Person } from '@tuleruta/contract/schemas/users';
import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { API_URL } from '@/constants/config';
import { AppText } from './app-text';
import { Icon } from './icon';
import { useStyles } from './styles/avatar.styles';

interface AvatarProps {
  /** Null for a deleted account. */
  person: Pick<Person, 'displayName' | 'photoUrl'> | null;
  size?: number;
}

const getInitials = (name: string): string =>
  name
    .split(' ')
    .slice(0, 2)
    .map(([firstCharacter = '']) => firstCharacter.toUpperCase())
    .join('');

const resolvePhotoUrl = (url: string): string => (url.startsWith('/') ? API_URL + url : url);

/** The initials show until the photo has loaded. */
export function Avatar({ person, size = 40 }: AvatarProps): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.avatar, { width: size, height: size }]}>
      {person?.displayName ? (
        <AppText variant={size >= 56 ? 'title' : 'label'} color="onTint" allowFontScaling={false}>
          {getInitials(person.displayName)}
        </AppText>
      ) : (
        <Icon name="person" size={size / 2} color="onTint" />
      )}
      {person?.photoUrl && (
        <Image
          source={resolvePhotoUrl(person.photoUrl)}
          recyclingKey={person.photoUrl}
          alt=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
