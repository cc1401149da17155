export function sumNumbers(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function roundDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}
