import creditCardIcon from '@iconify-icons/mdi/credit-card-outline';
import { useState } from 'react';

import { ListRow } from '@/components/ui/list-row';
import { Sheet } from '@/components/ui/sheet/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { RADII, SIZES } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';
import { APPROVED_GOOGLE_PAY_TOKEN, DECLINED_GOOGLE_PAY_TOKEN } from '@/test/fakes/test-cards';
import type { GooglePay, GooglePayButtonProps } from '@/types/google-pay';
import { formatMoney } from '@/utils/format-number';

const TEST_CARDS = [
  { title: 'Test card that is approved', token: APPROVED_GOOGLE_PAY_TOKEN },
  { title: 'Test card that is declined', token: DECLINED_GOOGLE_PAY_TOKEN },
];

function StandInButton(props: GooglePayButtonProps) {
  const styles = useStyles();
  const [propsAtPress, setPropsAtPress] = useState<GooglePayButtonProps>();
  const closeSheet = () => setPropsAtPress(undefined);

  return (
    <>
      <Touchable
        aria-label="Order with Google Pay"
        onPress={() => setPropsAtPress(props)}
        style={styles.button}
      >
        <Text variant="bodyStrong" color="inverseText" align="center">
          Order with Google Pay
        </Text>
      </Touchable>
      {propsAtPress && (
        <Sheet
          isOpen
          title="Google Pay stand-in"
          subtitle={`Pay Takewell ${formatMoney(propsAtPress.totalCents)}`}
          onClose={closeSheet}
        >
          {TEST_CARDS.map(({ title, token }) => (
            <ListRow
              key={token}
              icon={creditCardIcon}
              title={title}
              onPress={() => {
                closeSheet();
                propsAtPress.onToken(token);
              }}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}

export const googlePayStandIn: GooglePay = { canPay: async () => true, Button: StandInButton };

const useStyles = createThemedStyles((colors) => ({
  button: {
    justifyContent: 'center',
    minHeight: SIZES.button,
    borderRadius: RADII.control,
    backgroundColor: colors.inverseSurface,
  },
}));
