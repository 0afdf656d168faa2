import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar } from '../ui/Avatar';
import { Icon } from '../ui/Icon';

interface PersonPictureProps {
  name: string | undefined;
  photoUri: string | null;
  size: number;
}

/** Shows the photo, else the initials of `name`, else an icon. Decorative. */
export function PersonPicture({ name = '', photoUri, size }: PersonPictureProps): ReactElement {
  if (name || photoUri) return <Avatar name={name} photoUri={photoUri} size={size} />;
  return (
    <View
      className="items-center justify-center rounded-full bg-accentTint"
      style={{ width: size, height: size }}
    >
      <Icon icon={UserRound} color="accent" size={size * 0.46} />
    </View>
  );
}
