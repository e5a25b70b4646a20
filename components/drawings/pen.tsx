// The few strokes that every drawing is made of, on a square sheet of 800 units.
import { createContext, useContext, useId, type ReactNode } from 'react';
import { ClipPath, Defs, G, Path } from 'react-native-svg';

import { DRAWING_PALETTES, type Material, type Materials } from '@/constants/drawingPalette';

interface Pen {
  materials: Materials;
  accent: string;
  card: string;
  /** The enlargement so far, which outlines undo to keep one weight. */
  zoom: number;
  /** Set while drawing the ring around a part. */
  halo?: { colour: string; width: number };
}

const OUTLINE = 4.5;

export const PenContext = createContext<Pen>({
  materials: DRAWING_PALETTES.light,
  accent: 'none',
  card: 'none',
  zoom: 1,
});

interface Group {
  children: ReactNode;
}

export interface Position {
  x?: number;
  y?: number;
  turn?: number;
  zoom?: number;
  flip?: boolean;
}

export function At({ x = 0, y = 0, turn = 0, zoom = 1, flip, children }: Position & Group) {
  const pen = useContext(PenContext);
  return (
    <G transform={`translate(${x} ${y}) rotate(${turn}) scale(${flip ? -zoom : zoom} ${zoom})`}>
      <PenContext value={{ ...pen, zoom: pen.zoom * zoom }}>{children}</PenContext>
    </G>
  );
}

/** Draws one side of the body, and its mirror image. */
export function Pair({ children }: Group) {
  return (
    <>
      {children}
      <At flip>{children}</At>
    </>
  );
}

/** A filled, outlined form with `lines` drawn on it. An open `d` joins its neighbour seamlessly. */
export function Form({ of, d, lines }: { of: Material; d: string; lines?: string }) {
  const { materials, zoom, halo } = useContext(PenContext);
  const [fill, edge] = materials[of];
  if (halo) return <Path d={`${d}Z`} stroke={halo.colour} strokeWidth={halo.width / zoom} />;
  return (
    <>
      <Path d={d} fill={fill} stroke={edge} strokeWidth={OUTLINE / zoom} />
      {lines && <Path d={lines} stroke={edge} strokeWidth={(OUTLINE * 0.7) / zoom} />}
    </>
  );
}

/** A patch of colour without an outline: a shadow, a sheen or a marker. */
export function Tint({ of, d, opacity }: { of: Material; d: string; opacity?: number }) {
  return <Path d={d} fill={useContext(PenContext).materials[of][0]} fillOpacity={opacity} />;
}

/** Rings a part of the body. In water, it shows how far the washing goes. */
export function Ringed({ of = 'water', children }: Group & { of?: Material }) {
  const width = of === 'water' ? 46 : 24;
  const pen = useContext(PenContext);
  const [fill, edge] = pen.materials[of];
  return (
    <>
      <PenContext value={{ ...pen, halo: { colour: edge, width } }}>{children}</PenContext>
      <PenContext value={{ ...pen, halo: { colour: fill, width: width * 0.76 } }}>
        {children}
      </PenContext>
      {children}
    </>
  );
}

/** Circles a part too small to be ringed. */
export function Circled({ d }: { d: string }) {
  const { materials, zoom } = useContext(PenContext);
  const [fill, edge] = materials.water;
  return (
    <>
      <Path d={d} stroke={edge} strokeWidth={20 / zoom} />
      <Path d={d} stroke={fill} strokeWidth={10 / zoom} />
    </>
  );
}

/** A dashed line to keep level with. */
export function Level({ d }: { d: string }) {
  const { accent, zoom } = useContext(PenContext);
  return <Path d={d} stroke={accent} strokeWidth={7 / zoom} strokeDasharray="12 16" />;
}

type Point = [x: number, y: number];

/** A curved arrow, bent towards `via`. Its rim keeps it visible over hair and skin. */
export function Arrow({ from, via, to }: { from: Point; via: Point; to: Point }) {
  const { accent, card } = useContext(PenContext);
  const back = Math.atan2(via[1] - to[1], via[0] - to[0]);
  const barb = (angle: number) => [to[0] + 34 * Math.cos(angle), to[1] + 34 * Math.sin(angle)];
  const d = `M${from}Q${via} ${to}M${barb(back - 0.65)}L${to} ${barb(back + 0.65)}`;
  return (
    <>
      <Path d={d} stroke={card} strokeWidth={23} />
      <Path d={d} stroke={accent} strokeWidth={12} />
    </>
  );
}

export const oval = (x: number, y: number, rx: number, ry = rx) =>
  `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0Z`;

/** A round close-up, 280 units wide, with its origin at the centre. */
export function Inset({ children, ...position }: Position & Group) {
  const { accent, card } = useContext(PenContext);
  const clip = useId();
  const ring = oval(0, 0, 140);
  return (
    <At {...position}>
      <Defs>
        <ClipPath id={clip}>
          <Path d={ring} />
        </ClipPath>
      </Defs>
      <Path d={ring} fill={card} />
      <G clipPath={`url(#${clip})`}>{children}</G>
      <Path d={ring} stroke={accent} strokeWidth={6} />
    </At>
  );
}
