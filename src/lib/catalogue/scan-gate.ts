const OUT_OF_VIEW_MS = 5000;

/** A camera reports a code several times a second. The gate lets it through once, until it has left the view. */
export function createScanGate(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const isNew = now - (lastSeen.get(code) ?? -Infinity) >= OUT_OF_VIEW_MS;
    lastSeen.set(code, now);
    return isNew;
  };
}
