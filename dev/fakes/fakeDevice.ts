import type { Accessibility } from '../../src/services/accessibility';
import type { Haptics, HapticStrength } from '../../src/services/haptics';
import type { KeepAwake } from '../../src/services/keepAwake';
import type { Lifecycle } from '../../src/services/lifecycle';
import type { Network } from '../../src/services/network';
import { createObservable } from './createEmitter';

export interface FakeAccessibility extends Accessibility {
  announcements: string[];
  setReducedMotion(isReduced: boolean): void;
}

export function createFakeAccessibility(): FakeAccessibility {
  const announcements: string[] = [];
  const reducedMotion = createObservable(false);
  return {
    announcements,
    announceMessage: (message) => void announcements.push(message),
    watchReducedMotion: reducedMotion.watchValue,
    setReducedMotion: reducedMotion.emitEvent,
  };
}

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { getValue, addListener, emitEvent } = createObservable(true);
  return { isForeground: getValue, onChange: addListener, setForeground: emitEvent };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { watchValue, emitEvent } = createObservable(true);
  return { watchStatus: watchValue, setOnline: emitEvent };
}

export interface FakeHaptics extends Haptics {
  impacts: HapticStrength[];
}

export function createFakeHaptics(): FakeHaptics {
  const impacts: HapticStrength[] = [];
  return { impacts, playImpact: (strength) => void impacts.push(strength) };
}

export interface FakeKeepAwake extends KeepAwake {
  activeTags: Set<string>;
}

export function createFakeKeepAwake(): FakeKeepAwake {
  const activeTags = new Set<string>();
  return {
    activeTags,
    keepScreenAwake: (tag) => void activeTags.add(tag),
    allowScreenSleep: (tag) => void activeTags.delete(tag),
  };
}
