import { useNavigation } from '@react-navigation/native';

import { EmptyState } from '@/components/ui/empty-state';

export function SignInPrompt() {
  const navigation = useNavigation();

  return (
    <EmptyState
      illustration="receipt"
      title="Sign in to see your orders"
      message="Follow an order live, find receipts and reorder your favorites."
      action={{ label: 'Sign in', onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
