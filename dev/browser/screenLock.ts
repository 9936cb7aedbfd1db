/**
 * Takes over the page's visibility, from which react-native-web derives `AppState`, so that the
 * app stays in the foreground in a hidden tab. Returns the function that locks the screen.
 */
export function simulateScreenLock(): (isLocked: boolean) => void {
  let visibilityState: DocumentVisibilityState = 'visible';
  Object.defineProperty(document, 'visibilityState', { get: () => visibilityState });
  return (isLocked) => {
    visibilityState = isLocked ? 'hidden' : 'visible';
    document.dispatchEvent(new Event('visibilitychange'));
  };
}
