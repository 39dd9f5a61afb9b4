export function calculateMedian(values: number[]): number {
  const sortedValues = [...values].sort((left, right) => left - right);
  const lowerValue = sortedValues[Math.floor((values.length - 1) / 2)];
  const upperValue = sortedValues[Math.floor(values.length / 2)];
  if (lowerValue === undefined || upperValue === undefined) {
    throw new Error('values must not be empty');
  }
  return (lowerValue + upperValue) / 2;
}
