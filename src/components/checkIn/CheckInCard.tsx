export function CheckInCard(): null {
  return null;
}
