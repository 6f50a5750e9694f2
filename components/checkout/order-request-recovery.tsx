import { useOrderRequestRecovery } from '@/hooks/use-order-request';

/** Mounted once, beside the root navigator. */
export function OrderRequestRecovery() {
  useOrderRequestRecovery();
  return null;
}
