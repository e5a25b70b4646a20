import type { ReactNode } from 'react';

import type { Material } from '@/constants/drawingPalette';

import { At, Form, Inset, Ringed, Tint, oval, type Position } from './pen';

export function Niche() {
  return (
    <Tint
      of="wall"
      d="M400 14C450 80 680 90 680 320V700H999V800H0V700H120V320C120 90 350 80 400 14Z"
    />
  );
}

/** The prayer mat, lying across the sheet under the line y = 720, or running towards the viewer. */
export function Mat({ lengthwise }: { lengthwise?: boolean }) {
  return lengthwise ? (
    <Form of="mat" d="M215 660H585L660 780H140Z" lines="M226 674H574L632 766H168Z" />
  ) : (
    <Form of="mat" d="M70 668H730L775 775H25Z" lines="M88 682H712L745 761H55Z" />
  );
}

/** Marks the intention, which is made in the heart. */
export function Heart(position: Position) {
  return (
    <At {...position}>
      <Tint of="gold" d={oval(0, 0, 34)} opacity={0.3} />
      <Form of="gold" d="M0-9C8-24 30-12 17 5Q10 13 0 20Q-10 13-17 5C-30-12-8-24 0-9Z" />
    </At>
  );
}

type RightOfPairProps = Position & { of?: Material; children: ReactNode };

/** Both hands or feet as learners see their own, with the right one ringed. It needs no words. */
export function RightOfPair({ of, children, ...position }: RightOfPairProps) {
  return (
    <Inset zoom={0.9} {...position}>
      <At x={-58} y={70} zoom={1.6} flip>
        {children}
      </At>
      <At x={52} y={70} zoom={1.6}>
        <Ringed of={of}>{children}</Ringed>
      </At>
    </Inset>
  );
}

export function Speech(position: Position) {
  return (
    <At {...position}>
      <Form
        of="cloth"
        d="M-50-55H50a45 45 0 0 1 45 45V0a45 45 0 0 1-45 45H-40L-92 76L-78 35Q-95 22-95 0V-10a45 45 0 0 1 45-45Z"
      />
      <Tint of="mat" d={[-42, 0, 42].map((x) => oval(x, -5, 12)).join('')} />
    </At>
  );
}

export function Drops({ at }: { at: [x: number, y: number][] }) {
  const d = at.map(([x, y]) => `M${x} ${y - 22}q13 18 13 27a13 13 0 0 1-26 0q0-9 13-27Z`);
  return <Form of="water" d={d.join('')} />;
}

/** A tap on a pipe from the right, with its mouth at the origin and `flow` units of water. */
export function Tap({ flow, ...position }: Position & { flow?: number }) {
  return (
    <At {...position}>
      {flow !== undefined && (
        <Form
          of="water"
          d={`M-14 0L-22 ${flow}q22 20 44 0L14 0Z`}
          lines={`M-4 20l-2 ${flow * 0.4}M7 ${flow * 0.5}l1 ${flow * 0.4}`}
        />
      )}
      <Form of="metal" d="M72-70V-98H48a9 9 0 0 1 0-18H114a9 9 0 0 1 0 18H90V-70Z" />
      <Form of="metal" d="M-21 0V-22Q-21-76 36-76H900V-36H42Q21-36 21-16V0Z" lines="M-21-12H21" />
    </At>
  );
}
