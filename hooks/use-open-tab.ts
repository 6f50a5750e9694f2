import { useNavigation } from '@react-navigation/native';

import type { TabParamList } from '@/types/routes';

/** Returns a function that selects a tab and closes every screen above the tabs. */
export function useOpenTab(): (tabName: keyof TabParamList) => void {
  const navigation = useNavigation();
  return (tabName) => navigation.navigate('Tabs', { screen: tabName }, { pop: true });
}
