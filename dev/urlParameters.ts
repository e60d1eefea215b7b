/** Reads the URL on every call, so `history.replaceState` changes a stand-in without a reload. */
export function getUrlParameter(name: string): string | null {
  return new URLSearchParams(window.location.search).get(name);
}
