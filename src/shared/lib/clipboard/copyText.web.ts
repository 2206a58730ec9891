/** expo-clipboard's web version reports success even when the browser has refused. */
export async function copyText(text: string) {
  await navigator.clipboard.writeText(text);
  return true;
}
