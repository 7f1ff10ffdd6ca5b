import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { RootParams } from './screenParams';

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<RootParams>>();
}

/** Returns a function that merges values into the current screen's params, and so into its URL. */
export function useParamsUpdater<Params extends object>(): (change: Partial<Params>) => void {
  const navigation = useNavigation<NativeStackNavigationProp<Record<string, object>>>();
  return (change) => navigation.setParams(change);
}

export function useGoBack(): () => void {
  const navigation = useAppNavigation();
  return () => (navigation.canGoBack() ? navigation.goBack() : navigation.replace('Tabs'));
}
