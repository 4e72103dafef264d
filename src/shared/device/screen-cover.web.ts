/** A browser lets no page cover its own tab preview. */
export function setScreenCover(_covered: boolean): Promise<void> {
  return Promise.resolve();
}
