export function onStoredElsewhere(listener: () => void) {
  addEventListener('storage', listener);
  return () => removeEventListener('storage', listener);
}
