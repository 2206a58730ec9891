/** index.html has a colour for each of the system's themes, for the time before the app's is known. */
export function tintSystemBar(colour: string) {
  for (const meta of document.querySelectorAll('meta[name=theme-color]'))
    meta.setAttribute('content', colour);
}
