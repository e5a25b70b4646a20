import type { ReactElement, ReactNode } from 'react';

import type { WuduStage } from '@/src/core/domain/prayer/postures';

import { FrontBody, HangingArms } from './bodies';
import { Ear, FACE, SIDE_HAIR } from './heads';
import { EarHand, Footprint, Forearm, OpenHand, RestingHand } from './limbs';
import { Arrow, At, Form, Pair, Ringed } from './pen';
import { Drops, Heart, Niche, RightOfPair, Speech, Tap } from './scenery';
import { AtTap, Profile, Rinse, Roll, UpperArm } from './wuduParts';

// The left limbs are mirror images of these.
const rightArm = (
  <>
    <At x={380} y={430} zoom={3}>
      <Form of="skin" d="M58 64L50 150H96L102 60" />
      <Ringed>
        <Form
          of="skin"
          d="M-7.3-32C20-8 56 2 90 34Q105 48 102 66L100 84L56 80L57 62C30 46 4 12-24.7-14"
          lines="M57 62Q63 62 67 57"
        />
        <OpenHand x={-15.5} y={-22.5} turn={-46} />
      </Ringed>
      <Forearm x={-24} y={66} turn={34} />
      <RestingHand x={-24} y={66} turn={46} flip />
      <At x={75} y={108} turn={186}>
        <Form of="cloth" d="M-28-50L-25 0H25L28-50" />
        <Roll />
      </At>
    </At>
    <Arrow from={[370, 270]} via={[480, 370]} to={[690, 460]} />
    <Drops
      at={[
        [130, 400],
        [200, 470],
        [110, 520],
        [740, 600],
      ]}
    />
    <RightOfPair x={654} y={146}>
      <RestingHand zoom={1.15} />
    </RightOfPair>
  </>
);

const rightFoot = (
  <>
    <Tap x={530} y={440} flow={200} />
    <At x={250} y={720} zoom={4.6}>
      <Form of="skin" d="M-24-150C-26-110-18-80-17-50H16C16-80 22-110 22-150" />
      <Ringed>
        <Form
          of="skin"
          d="M-17-56Q-16-42-19-30C-28-14-27 0-12 0Q14-2 42 3H54C62 3 62-2 60-3C69 0 71-5 67-8C77-6 78-11 73-13C84-13 82-22 70-22C46-22 24-32 17-44L16-56Z"
          lines="M-8-34q-1 9 8 8M60-3L50-5M67-8L55-10M73-13L60-15"
        />
      </Ringed>
      <Form of="shade" d="M-30-160L-26-100H25L28-160Z" />
      <Roll y={-100} of="shade" />
    </At>
    <Drops
      at={[
        [690, 610],
        [720, 700],
        [70, 600],
      ]}
    />
    <RightOfPair x={654} y={146}>
      <Footprint />
    </RightOfPair>
  </>
);

const mirrored = (scene: ReactNode) => (
  <At x={800} flip>
    {scene}
  </At>
);

export const WUDU_SCENES: Record<WuduStage, ReactElement> = {
  intention: (
    <AtTap>
      <Heart x={34} y={120} zoom={1.05} />
    </AtTap>
  ),
  bismillah: (
    <AtTap flow={135}>
      <Speech x={136} y={-12} zoom={0.65} />
    </AtTap>
  ),
  hands: (
    <>
      <Tap x={400} y={150} flow={330} />
      <At x={400} y={600} zoom={3.8}>
        <Pair>
          <At x={46} turn={-16}>
            <Forearm />
            <Ringed>
              <Form of="skin" d="M-12.5-1L-13 12H13L12.5-1" />
              <OpenHand />
            </Ringed>
          </At>
        </Pair>
      </At>
      <Drops
        at={[
          [400, 610],
          [370, 700],
          [430, 750],
          [110, 400],
          [690, 400],
        ]}
      />
    </>
  ),
  mouth: (
    <>
      <Rinse y={36} />
      <Arrow from={[620, 420]} via={[560, 350]} to={[480, 388]} />
      <Drops
        at={[
          [385, 510],
          [405, 590],
        ]}
      />
    </>
  ),
  nose: (
    <>
      <Rinse y={13} />
      <Arrow from={[620, 340]} via={[560, 270]} to={[480, 305]} />
    </>
  ),
  face: (
    <>
      <At x={400} y={280} zoom={3.6}>
        <FrontBody bare />
        <HangingArms />
        <Ringed>
          <Form of="skin" d={FACE} />
        </Ringed>
        <Pair>
          <At x={58} y={96} turn={-18}>
            <Forearm />
            <RestingHand flip turn={6} />
          </At>
        </Pair>
      </At>
      <At x={400}>
        <Pair>
          <Arrow from={[200, 130]} via={[260, 230]} to={[235, 350]} />
        </Pair>
      </At>
      <Drops
        at={[
          [385, 560],
          [425, 650],
        ]}
      />
    </>
  ),
  rightArm,
  leftArm: mirrored(rightArm),
  head: (
    <>
      <Profile x={320} y={350} zoom={3.2}>
        <Ringed>
          <Form of="hair" d={SIDE_HAIR} />
        </Ringed>
        <Ear />
        <Forearm x={62} y={-34} turn={-13} />
        <UpperArm turn={-114} />
        <RestingHand x={62} y={-34} turn={-74} />
      </Profile>
      <Arrow from={[440, 110]} via={[110, 20]} to={[105, 380]} />
    </>
  ),
  ears: (
    <>
      <Profile x={420} y={310} zoom={4.2}>
        <Ringed>
          <Ear />
        </Ringed>
        <Forearm x={12} y={82} turn={-22} />
        <EarHand x={12} y={82} />
      </Profile>
      <Arrow from={[250, 400]} via={[230, 220]} to={[390, 225]} />
    </>
  ),
  rightFoot,
  leftFoot: mirrored(rightFoot),
  shahada: (
    <>
      <Niche />
      <At x={400} y={190} zoom={1.55}>
        <FrontBody />
        <HangingArms />
      </At>
      <Speech x={630} y={170} zoom={1.2} />
      <Drops
        at={[
          [220, 210],
          [175, 300],
          [205, 400],
        ]}
      />
    </>
  ),
};
