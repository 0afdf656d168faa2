export function SignalNoticesSwitch(): null {
  return null;
}
