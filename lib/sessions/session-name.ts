/** Returns the first unused name of the form "Session N", starting after the number of `names`. */
export function suggestSessionName(names: string[]): string {
  let number = names.length + 1;
  while (names.includes(`Session ${number}`)) number += 1;
  return `Session ${number}`;
}
