export function SelfCheckCard(): null {
  return null;
}
