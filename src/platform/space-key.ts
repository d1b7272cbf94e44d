/** A phone's keyboard already presses any focused control. */
export function pressOnSpace(_press: () => void): object {
  return {};
}
