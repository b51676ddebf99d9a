export type GrapherErrorCode =
  /** An operation on whole numbers, such as `!` or `gcd`, was given something that depends on x. */
  | 'hasNoCurve'
  /** A constant is outside the range of a double. */
  | 'beyondPlot'
  | 'functionTooLong';

export interface GraphFunction {
  /** Also its name on the screen: f, g, h or k. */
  id: string;
  /** As typed. */
  expression: string;
  color: string;
  visible: boolean;
}
