/** Where the model lies on the canvas: x' = x · scaleX + shiftX, and the same for y. */
export interface Placement {
  scaleX: number;
  scaleY: number;
  shiftX: number;
  shiftY: number;
}

export const AS_THE_GUIDE: Placement = { scaleX: 1, scaleY: 1, shiftX: 0, shiftY: 0 };
