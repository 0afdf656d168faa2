import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { ScrollTarget } from './ScrollTarget';

/** Confirms a finished action, such as "Salvo às 9:41", and announces it. */
export function StatusLine({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <ScrollTarget revealKey={message} className="shrink flex-row items-center gap-2">
      <Icon icon={CircleCheck} color="primary" size={20} />
      <AppText variant="label" color="primary" className="shrink">
        {message}
      </AppText>
    </ScrollTarget>
  );
}
