import { router } from 'expo-router';

/** Goes to Today when there is no earlier page, as after a deep link. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}
