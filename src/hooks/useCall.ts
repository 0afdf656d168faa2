import { useExternalApp } from './useExternalApp';
import { useServices } from './useServices';

/** Opens the dialer with `phone`. `CallFailureNotice` is the message for `hasFailed`. */
export function useCall(phone: string): { startCall(): void; hasFailed: boolean } {
  const { dialer } = useServices();
  const { openApp, hasFailed } = useExternalApp(() => dialer.openCall(phone));
  return { startCall: openApp, hasFailed };
}
