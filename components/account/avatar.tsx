import accountIcon from '@iconify-icons/mdi/account-outline';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { RADII } from '@/constants/tokens';
import { createThemedStyles } from '@/hooks/use-theme';
import { formatInitials } from '@/utils/format-initials';

const AVATAR_SIZE = 56;

export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  const initials = formatInitials(name);

  return (
    <View aria-hidden style={styles.avatar}>
      {initials ? (
        <Text variant="heading" color="onPrimary" allowFontScaling={false}>
          {initials}
        </Text>
      ) : (
        <Icon icon={accountIcon} size={28} color="onPrimary" />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  avatar: {
    alignItems: 'center',
    justifyContent: 'center',
    width: AVATAR_SIZE,
    height: AVATAR_SIZE,
    borderRadius: RADII.pill,
    backgroundColor: colors.primary,
  },
}));
