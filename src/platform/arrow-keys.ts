/** A phone steps a slider through its accessibility actions. */
export function stepOnArrows(_step: (by: number) => void): object {
  return {};
}
