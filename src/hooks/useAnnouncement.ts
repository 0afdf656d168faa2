import { useEffect } from 'react';

import { useServices } from './useServices';

/** Has the screen reader speak `message` when it appears or changes. */
export function useAnnouncement(message: string | null | undefined): void {
  const { accessibility } = useServices();

  useEffect(() => {
    if (message) accessibility.announceMessage(message);
  }, [accessibility, message]);
}
