export function describeRounding(decimalPlaces: number): string {
  if (decimalPlaces === 0) return 'Whole number';
  return `${decimalPlaces} decimal ${decimalPlaces === 1 ? 'place' : 'places'}`;
}
