export function AlertDelivery() {
  return null;
}
