import { useExternalApp } from './useExternalApp';
import { useServices } from './useServices';

/** Opens the dialer with `phone`, if it is set. `CallFailureNotice` is the message for `hasFailed`. */
export function useCall(phone: string | null | undefined): {
  startCall(): void;
  hasFailed: boolean;
} {
  const { dialer } = useServices();
  const { openApp, hasFailed } = useExternalApp(async () => {
    if (phone) await dialer.openCall(phone);
  });
  return { startCall: openApp, hasFailed };
}
