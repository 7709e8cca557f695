export function describeRounding(decimalPlaces: number): string {
  if (decimalPlaces === 0) return 'Rounded to a whole number';
  return `Rounded to ${decimalPlaces} decimal ${decimalPlaces === 1 ? 'place' : 'places'}`;
}
