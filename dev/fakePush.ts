import type { Signal } from '../contract/models';
import type { PushService } from '../src/services/push';
import { createEmitter } from './fakes/createEmitter';

export interface FakePush extends PushService {
  registrationCount: number;
  isEnabled: boolean;
  /** Delivers `signal` if `register` was called and delivery is enabled. */
  emitSignal(signal: Signal): void;
}

export function createFakePush(): FakePush {
  const emitter = createEmitter<Signal>();
  const push: FakePush = {
    registrationCount: 0,
    isEnabled: true,
    register: () => void (push.registrationCount += 1),
    setEnabled: (isEnabled) => void (push.isEnabled = isEnabled),
    onSignal: emitter.addListener,
    emitSignal(signal) {
      if (push.registrationCount > 0 && push.isEnabled) emitter.emitEvent(signal);
    },
  };
  return push;
}
