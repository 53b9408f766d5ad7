import { router, useNavigation } from 'expo-router';

/** Returns a function that pops the current page and every earlier page whose params name a deleted record. */
export function useDismissRecordRoutes(): (recordId: string) => void {
  const navigation = useNavigation();

  return function dismissRecordRoutes(recordId) {
    const routes = navigation.getState()?.routes ?? [];
    const firstIndex = routes.findIndex(({ params }) => Object.values(params ?? {}).includes(recordId));
    if (firstIndex > 0) {
      router.dismiss(routes.length - firstIndex);
    } else {
      router.dismissTo('/');
    }
  };
}
