/** With no time given, it waits just long enough for a frame to be drawn or a tap to be heard. */
export function pause(milliseconds: number = 0): Promise<void> {
  return new Promise((resume) => setTimeout(resume, milliseconds));
}
