import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';

/** Unlike focus, this stays true while a sheet or a pushed page covers the tab. */
export function useIsActiveTab(): boolean {
  const routeKey = useRoute().key;
  return useNavigationState((state) => state.routes[state.index]?.key === routeKey);
}
