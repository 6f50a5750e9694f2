export function LocationGateScreen() {
  return null;
}
