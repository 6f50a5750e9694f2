export function RestaurantScreen() {
  return null;
}
