/** What an account is called until its user chooses. The providers' real names are never taken. */
export function placeholderName(fourDigits: number): string {
  return `Painter ${fourDigits}`;
}

export function isPlaceholderName(name: string): boolean {
  return name === placeholderName(Number(name.slice(-4)));
}
