/** The shortest signed rotation from `fromDegrees` to `toDegrees`, between -180 and 180. */
export function calculateTurnDegrees(fromDegrees: number, toDegrees: number): number {
  'worklet';
  const deltaDegrees = toDegrees - fromDegrees;
  return deltaDegrees - 360 * Math.round(deltaDegrees / 360);
}
