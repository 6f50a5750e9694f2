import { Fragment } from 'react';
import { StyleSheet } from 'react-native';

import { OrderTimeline } from '@/components/orders/order-timeline';
import { Block } from '@/components/ui/block';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import type { Order } from '@/domain/schemas/order';
import { describeOrderStatus } from '@/utils/format-order-status';

import { OrderRow } from './order-row';

interface InProgressBlockProps {
  orders: Order[];
  now: Date;
}

export function InProgressBlock({ orders, now }: InProgressBlockProps) {
  return (
    <Block style={styles.block}>
      <Text role="heading" variant="heading">
        In progress
      </Text>
      {orders.map((order, index) => (
        <Fragment key={order.id}>
          {index > 0 && <Divider spacing={4} />}
          <OrderRow order={order} subtitle={describeOrderStatus(order, now).summary} />
          <OrderTimeline order={order} />
        </Fragment>
      ))}
    </Block>
  );
}

const styles = StyleSheet.create({
  block: { gap: 6 },
});
