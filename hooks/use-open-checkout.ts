import { useNavigation } from '@react-navigation/native';

import type { RootStackParamList } from '@/types/routes';

import { useProfile } from './use-profile';

/** Returns a function that opens Checkout, through sign-in for a guest or a diner with no name. */
export function useOpenCheckout() {
  const navigation = useNavigation();
  const { data: profile } = useProfile();

  return (params?: RootStackParamList['Checkout']) => {
    if (profile?.name) navigation.navigate('Checkout', params);
    else navigation.navigate('SignIn', { destination: 'Checkout' });
  };
}
