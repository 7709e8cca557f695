/** Pairs each way to write an operator or a parenthesis with the evaluator's symbol for it. */
export const SYMBOL_ALIASES: [alias: string, symbol: string][] = [
  ...[...'+×÷%()^'].map((symbol): [string, string] => [symbol, symbol]),
  ...[...'*✕✖·⋅∗'].map((alias): [string, string] => [alias, '×']),
  ['/', '÷'],
  ['-', '−'],
];
