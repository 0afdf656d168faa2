/**
 * DOM equivalents of the react-native-svg elements that the artwork uses. The adjacent
 * tsconfig.json resolves `react-native-svg` to this file so that Node can render the artwork.
 */
export const Circle = 'circle';
export const Defs = 'defs';
export const Ellipse = 'ellipse';
export const G = 'g';
export const Path = 'path';
export const RadialGradient = 'radialGradient';
export const Rect = 'rect';
export const Stop = 'stop';
