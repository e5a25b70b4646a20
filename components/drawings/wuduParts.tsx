import type { ReactNode } from 'react';

import type { Material } from '@/constants/drawingPalette';

import { SideBody } from './bodies';
import { CuppedHand, Forearm } from './limbs';
import { At, Circled, Form, Tint, oval, type Position } from './pen';
import { Tap } from './scenery';

/** The rolled end of a sleeve that comes down from above. */
export function Roll({ of = 'cloth', ...position }: Position & { of?: Material }) {
  return (
    <At {...position}>
      <Form
        of={of}
        d="M-25-12Q0-7 25-12C33-8 33 8 25 12Q0 17-25 12C-33 8-33-8-25-12Z"
        lines="M-27 0Q-4 6 16 3"
      />
    </At>
  );
}

/** The near arm of the side view, which swings by `turn` at the shoulder. */
export function UpperArm({ turn }: { turn: number }) {
  return (
    <At x={-14} y={112} turn={turn}>
      <Form of="skin" d="M-21 108V60H21V90" />
      <Tint of="skin" d={oval(0, 108, 19)} />
      <Form of="cloth" d="M-28-6L-25 70H25L28-6" />
      <Roll y={72} />
    </At>
  );
}

export function Profile({
  cap,
  children,
  ...position
}: Position & { cap?: boolean; children: ReactNode }) {
  return (
    <At {...position}>
      <SideBody bare={!cap} />
      {children}
    </At>
  );
}

export function AtTap({ flow, children }: { flow?: number; children: ReactNode }) {
  return (
    <>
      <Profile cap x={210} y={170} zoom={1.9}>
        <Forearm x={123} y={222} turn={94} />
        <UpperArm turn={-18} />
        <CuppedHand x={123} y={222} flip />
        {children}
      </Profile>
      <Tap x={515} y={440} flow={flow} />
      <Form of="metal" d="M350 715H770Q760 830 630 850H490Q360 830 350 715Z" lines="M356 742H764" />
    </>
  );
}

/** The right hand lifts water to `y`, the height of the mouth or the nose. */
export function Rinse({ y }: { y: number }) {
  return (
    <Profile x={240} y={270} zoom={3.7}>
      <UpperArm turn={-48} />
      <At x={85} y={y + 24}>
        <Form
          of="skin"
          d="M-18 140C-24 100-20 70-22 44C-24 28-36 18-33 4Q-31-4-22-3L30-3Q36-13 42-12Q47-10 44-3C40 12 26 20 12 26Q3 32 3 44C6 70 24 100 26 140"
          lines="M40-2Q32 9 14 12M34 11Q24 17 12 19M-20 6Q-4 12 10 5Q14 1 9 0"
        />
        <Form of="water" d="M-28-3Q2-15 33-5Q4 5-28-3Z" />
      </At>
      <Circled d={oval(40, y, 17)} />
    </Profile>
  );
}
