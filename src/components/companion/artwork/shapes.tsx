import { type ReactElement, type ReactNode, useId } from 'react';
import { Defs, Ellipse, G, Path, RadialGradient, Stop } from 'react-native-svg';

import { CENTER_X } from './geometry';

interface MirroredProps {
  axisX?: number;
  children: ReactNode;
}

/** Draws `children` and their reflection across the vertical line at `axisX`. */
export function Mirrored({ axisX = CENTER_X, children }: MirroredProps): ReactElement {
  return (
    <>
      {children}
      <G transform={`translate(${axisX * 2} 0) scale(-1 1)`}>{children}</G>
    </>
  );
}

interface StrokeProps {
  d: string;
  color: string;
  width?: number;
  opacity?: number;
}

/** An unfilled path with round caps and joins. */
export function Stroke({ d, color, width = 1.6, opacity = 1 }: StrokeProps): ReactElement {
  return (
    <Path
      d={d}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeOpacity={opacity}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
}

/** Render it before the fills of `d`, which cover the inner half of the stroke and its overlaps. */
export function Outline({ d, color }: Pick<StrokeProps, 'd' | 'color'>): ReactElement {
  return <Stroke d={d} color={color} width={2.6} />;
}

interface ShadingProps {
  ellipse: readonly [cx: number, cy: number, rx: number, ry: number];
  color: string;
  opacity?: number;
}

/** An ellipse that fades from `color` at its centre to transparent at its edge. */
export function Shading({ ellipse, color, opacity = 1 }: ShadingProps): ReactElement {
  const gradientId = useId();
  const [cx, cy, rx, ry] = ellipse;
  return (
    <>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0.2} stopColor={color} stopOpacity={opacity} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Ellipse cx={cx} cy={cy} rx={rx} ry={ry} fill={`url(#${gradientId})`} />
    </>
  );
}
