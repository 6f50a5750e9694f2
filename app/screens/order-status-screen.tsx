export function OrderStatusScreen() {
  return null;
}
