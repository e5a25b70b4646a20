// The figure is 670 units tall. Its origin is the centre of the head, unless a part says otherwise.
import type { ReactNode } from 'react';

import { FrontHead, SideHead } from './heads';
import { Footprint, RestingHand, SideFoot, UprightFoot } from './limbs';
import { At, Form, Pair, Tint, type Position } from './pen';

export function FrontBody({ bare }: { bare?: boolean }) {
  return (
    <>
      <Pair>
        <Form
          of="skin"
          d="M21 560L20 584C14 600 12 613 24 614H52C66 612 54 596 47 584V560"
          lines="M27 606V613M36 607V613M44 607V613M51 606L53 613"
        />
        <Form of="shade" d="M12 540L15 572Q34 578 53 572L56 540Z" />
      </Pair>
      <Form of="skin" d="M-17 30V66L0 90L17 66V30" />
      <Form
        of="cloth"
        d="M-20 60Q0 82 20 60L24 68L58 81Q72 88 70 120L59 240Q70 400 76 548Q0 564-76 548Q-70 400-59 240L-70 120Q-72 88-58 81L-24 68Z"
        lines="M-24 68Q0 94 24 68M-6 81V150H6V81M-30 380Q-36 470-36 530M34 430L38 534"
      />
      <Tint of="shade" d="M57 244Q68 400 73 546L54 550Q58 400 57 244Z" />
      <FrontHead bare={bare} />
    </>
  );
}

export function HangingArms() {
  return (
    <Pair>
      <RestingHand x={84} y={302} turn={182} flip />
      <Form
        of="cloth"
        d="M54 79Q82 85 88 128Q102 220 101 306L68 308Q64 230 57 140"
        lines="M67 294L101 292"
      />
    </Pair>
  );
}

export function SideNeck(position: Position) {
  return (
    <At {...position}>
      <Form of="skin" d="M-28 16L-31 76H12L14 36" />
    </At>
  );
}

/** Upright and facing right, without the near arm. */
export function SideBody({ bare }: { bare?: boolean }) {
  return (
    <>
      <SideFoot x={-14} y={612} />
      <Form of="shade" d="M-38 540L-36 570H8L10 540Z" />
      <SideNeck />
      <Form
        of="cloth"
        d="M-33 52L15 68L16 78C36 100 44 130 43 170Q40 360 44 548Q-10 560-64 548Q-54 420-59 300Q-52 250-54 220C-66 140-64 96-36 63Z"
        lines="M-36 63L16 78M-30 400L-34 530M16 440L18 534"
      />
      <SideHead bare={bare} turn={bare ? 0 : 7} />
    </>
  );
}

/** Kneeling and facing right, with the origin on the ground. `children` is the right hand. */
export function SeatedSide({ children }: { children: ReactNode }) {
  return (
    <>
      <UprightFoot x={-78} />
      <SideNeck x={22} y={-366} turn={8} />
      <Form
        of="cloth"
        d="M-18-319L28-296L28-286C46-260 54-230 52-196L52-132Q110-112 164-78C196-56 190 0 150 0H50Q-4-8-38-36L-36-76C-72-90-58-150-50-180C-54-240-50-280-23-308Z"
        lines="M-23-308L28-286M-36-76Q30-44 128-40"
      />
      <SideHead x={27} y={-365} turn={16} />
      {children}
      <Form
        of="cloth"
        d="M26-258L36-192L108-140L89-110L10-156Q-6-166-9-184L-26-256"
        lines="M97-147L78-117M36-192L24-186"
      />
    </>
  );
}

/** The left foot lies under the seat and the right one stands on its toes. */
export function SeatedFeet() {
  return (
    <>
      <Footprint x={-62} y={-20} turn={94} zoom={1.05} />
      <Form
        of="cloth"
        d="M-62-200Q-58-160-66-128C-80-90-88-40-46-36Q0-30 46-36C88-40 80-90 66-128Q58-160 62-200"
      />
      <Footprint x={60} y={-88} turn={180} flip zoom={1.05} />
    </>
  );
}

/** From behind, so that the figure's right is the viewer's right. */
export function SeatedBack() {
  return (
    <>
      <Pair>
        <Form of="shade" d="M50-130Q100-112 104-62Q104-30 70-26H0" />
        <Form of="shade" d="M60-190L100-184Q101-156 84-118Q70-108 56-122Z" />
      </Pair>
      <Form of="skin" d="M-19-345L-21-295H21L19-345" />
      <Form
        of="cloth"
        d="M-62-196L-58-288L-25-301L-22-312Q0-306 22-312L25-301L58-288L62-196"
        lines="M-25-301Q0-294 25-301"
      />
      <SeatedFeet />
      <Pair>
        <Form of="cloth" d="M54-290Q82-284 88-244L101-184C104-158 72-152 67-176L58-232" />
      </Pair>
    </>
  );
}
