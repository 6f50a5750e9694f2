import { useNavigation } from '@react-navigation/native';

import { useProfile } from './use-profile';

/** Returns a function that opens Checkout, through sign-in for a guest or a diner with no name. */
export function useOpenCheckout(): () => void {
  const navigation = useNavigation();
  const { data: profile } = useProfile();

  return () => {
    if (profile?.name) navigation.navigate('Checkout');
    else navigation.navigate('SignIn', { destination: 'Checkout' });
  };
}
