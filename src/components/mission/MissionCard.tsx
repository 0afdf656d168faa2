export function MissionCard(): null {
  return null;
}
