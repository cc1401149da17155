// spectral.js publishes no type declarations. These cover the members that the app uses.
declare module 'spectral.js' {
  export class Color {
    constructor(hex: string);
    /** Returns uppercase `#RRGGBB`, mapped into the sRGB gamut. */
    toString(): string;
  }

  export function mix(...colors: [color: Color, factor: number][]): Color;
}
