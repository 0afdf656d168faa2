import type { Accessibility } from '../src/services/accessibility';
import type { Haptics, HapticStrength } from '../src/services/haptics';
import type { KeepAwake } from '../src/services/keepAwake';
import type { Lifecycle } from '../src/services/lifecycle';
import type { Network } from '../src/services/network';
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
    announce: (message) => void announcements.push(message),
    watchReducedMotion: reducedMotion.watch,
    setReducedMotion: reducedMotion.emit,
  };
}

export interface FakeLifecycle extends Lifecycle {
  setForeground(isForeground: boolean): void;
}

export function createFakeLifecycle(): FakeLifecycle {
  const { getValue, subscribe, emit } = createObservable(true);
  return { isForeground: getValue, onChange: subscribe, setForeground: emit };
}

export interface FakeNetwork extends Network {
  setOnline(isOnline: boolean): void;
}

export function createFakeNetwork(): FakeNetwork {
  const { watch, emit } = createObservable(true);
  return { watchStatus: watch, setOnline: emit };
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
    activate: (tag) => void activeTags.add(tag),
    deactivate: (tag) => void activeTags.delete(tag),
  };
}
