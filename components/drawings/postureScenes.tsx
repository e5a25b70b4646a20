import type { ReactElement, ReactNode } from 'react';

import type { Posture } from '@/src/core/domain/prayer/postures';

import {
  FrontBody,
  HangingArms,
  SeatedBack,
  SeatedFeet,
  SeatedSide,
  SideBody,
  SideNeck,
} from './bodies';
import { SideHead } from './heads';
import { FlatHand, OpenHand, PointingHand, RestingHand, SideFoot, UprightFoot } from './limbs';
import { Arrow, At, Form, Level, Inset, Pair, Ringed, Tint, oval, type Position } from './pen';
import { Heart, Mat, Niche, RightOfPair } from './scenery';

function OnMat({
  lengthwise,
  ...figure
}: Position & { lengthwise?: boolean; children: ReactNode }) {
  return (
    <>
      <Niche />
      <Mat lengthwise={lengthwise} />
      <At y={725} {...figure} />
    </>
  );
}

function Facing({ children }: { children: ReactNode }) {
  return (
    <OnMat lengthwise x={400} y={128}>
      <FrontBody />
      {children}
    </OnMat>
  );
}

function Tasleem({ left }: { left?: boolean }) {
  return (
    <>
      <OnMat lengthwise x={400} y={745} zoom={1.4}>
        <SeatedBack />
        <SideHead x={left ? -6 : 6} y={-364} flip={left} />
      </OnMat>
      <At x={400} flip={left}>
        <Arrow from={[-50, 125]} via={[90, 70]} to={[230, 165]} />
      </At>
    </>
  );
}

function Seated({ hand, closeUp }: { hand: ReactNode; closeUp: ReactNode }) {
  return (
    <>
      <OnMat x={230} zoom={1.45}>
        <SeatedSide>{hand}</SeatedSide>
      </OnMat>
      <Inset x={600} y={290} zoom={1.2}>
        {closeUp}
      </Inset>
    </>
  );
}

const foldedArms = (
  <>
    <RestingHand x={38} y={206} turn={-104} flip />
    <Form
      of="cloth"
      d="M54 79Q82 85 88 128L98 194Q102 224 72 222L42 224L36 188L60 182L57 140"
      lines="M47 186L53 223"
    />
    <Ringed of="gold">
      <RestingHand x={-38} y={196} turn={88} />
    </Ringed>
    <Form
      of="cloth"
      d="M-54 79Q-82 85-88 128L-98 190Q-102 220-72 218L-37 214L-38 178L-60 178L-57 140"
      lines="M-49 178L-48 215"
    />
  </>
);

const upright = (
  <OnMat x={380} y={118}>
    <SideBody />
    <RestingHand x={-3} y={302} turn={178} />
    <Form of="cloth" d="M14 120L10 210L15 306L-21 308L-36 214L-42 120" lines="M-22 295L13 292" />
  </OnMat>
);

export const POSTURE_SCENES: Record<Posture, ReactElement> = {
  standing: (
    <Facing>
      <HangingArms />
    </Facing>
  ),
  intention: (
    <Facing>
      <HangingArms />
      <Heart x={24} y={140} zoom={1.1} />
    </Facing>
  ),
  takbir: (
    <Facing>
      <Pair>
        <Form of="cloth" d="M54 79Q76 82 90 106L134 180L104 206L60 146" />
        <OpenHand x={98} y={78} turn={-4} zoom={1.05} />
        <Form
          of="cloth"
          d="M81 76L115 72Q134 130 140 184C140 214 102 218 96 190Z"
          lines="M83 90L119 85"
        />
      </Pair>
    </Facing>
  ),
  qiyam: (
    <>
      <At x={-120}>
        <Facing>{foldedArms}</Facing>
      </At>
      <Inset x={600} y={230} zoom={1.2}>
        <At y={-440} zoom={2.2}>
          {foldedArms}
        </At>
      </Inset>
      <RightOfPair x={630} y={535} zoom={0.78} of="gold">
        <RestingHand zoom={1.15} />
      </RightOfPair>
    </>
  ),
  ruku: (
    <OnMat x={270} zoom={1.3}>
      <SideFoot />
      <Form of="shade" d="M-24-70L-22-42H22L24-70Z" />
      <SideNeck x={254} y={-328} turn={86} />
      <Form
        of="cloth"
        d="M-48-62C-50-150-78-240-78-305Q-78-368-15-368H150Q176-368 192-360L202-360L194-310L184-308Q170-282 136-282L72-284Q42-280 42-240L44-62Q0-52-48-62Z"
        lines="M192-360L184-308M-24-190L-20-80M52-276Q40-292 20-300"
      />
      <SideHead x={254} y={-328} turn={80} />
      <OpenHand x={58} y={-216} turn={214} zoom={0.9} />
      <Form of="cloth" d="M170-306Q124-250 68-202L42-224Q84-284 128-336" lines="M51-236L79-212" />
      <Level d="M-70-386H210" />
    </OnMat>
  ),
  itidal: (
    <>
      {upright}
      <Arrow from={[640, 400]} via={[630, 220]} to={[490, 150]} />
    </>
  ),
  upright,
  sujood: (
    <>
      <OnMat x={322} y={700} zoom={1.42}>
        <Tint of="gold" d={oval(-146, 1, 30, 9) + oval(6, 1, 44, 9) + oval(224, 2, 42, 9)} />
        <Tint of="gold" d={oval(172, 36, 52, 10)} />
        <UprightFoot x={-160} />
        <SideNeck x={226} y={-43} turn={120} />
        <Form
          of="cloth"
          d="M-122-78L-48-66C-56-110-74-146-66-186C-56-232-4-240 36-222Q104-192 152-152Q178-130 186-104L194-98L164-54L154-60Q130-70 108-90L54-124Q44-70 44-36Q42 0 6 0Q-60-8-126-34Z"
          lines="M186-104L154-60M-48-66L-20-54M54-124Q46-142 26-156"
        />
        <SideHead x={226} y={-43} turn={107} />
        <FlatHand x={140} y={20} />
        <Form
          of="cloth"
          d="M152-96L108-72L152-8L124 10L64-66Q50-90 74-104L126-138"
          lines="M145-19L116-1M108-72L97-79"
        />
      </OnMat>
      <Inset x={590} y={215} zoom={1.15}>
        <At x={4} y={66} zoom={1.75}>
          <Form of="mat" d="M-90-8H90V50H-90Z" />
          <Tint of="gold" d={oval(-2, 2, 42, 7)} />
          <SideNeck y={-43} turn={120} />
          <Form of="cloth" d="M-40-104L-32-98L-62-54L-100-76V-140Z" />
          <SideHead y={-43} turn={107} />
        </At>
      </Inset>
    </>
  ),
  sitting: (
    <Seated
      hand={<RestingHand x={94} y={-127} turn={124} />}
      closeUp={
        <At y={84} zoom={1.25}>
          <SeatedFeet />
        </At>
      }
    />
  ),
  tashahhud: (
    <Seated
      hand={<PointingHand x={102} y={-120} turn={22} />}
      closeUp={
        <At x={-76} y={36} zoom={2.4}>
          <PointingHand />
          <Form of="cloth" d="M-6-17V17L-60 22V-22Z" />
        </At>
      }
    />
  ),
  tasleemRight: <Tasleem />,
  tasleemLeft: <Tasleem left />,
};
