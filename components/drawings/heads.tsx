// Heads are 100 units tall, with the origin at their centre.
import { At, Form, Pair, type Position } from './pen';

export const FACE = 'M-33-4Q-33-21-26-28Q0-34 26-28Q33-21 33-4L37 4C35 30 21 52 0 52S-35 30-37 4Z';
export const SIDE_HAIR =
  'M36-29C36-60-50-74-47-8Q-45 16-30 33Q-17 29-11 12L3 9H9Q8-8 17-13Q18-26 36-29Z';

export function FrontHead({ bare }: { bare?: boolean }) {
  return (
    <>
      <Pair>
        <Form of="skin" d="M36 0C49-10 49 19 33 23" lines="M39 7Q43 3 41 11" />
      </Pair>
      <Form of="hair" d="M-37 5C-49-36-30-58 0-58S49-36 37 5Z" />
      <Form of="skin" d={FACE} />
      {!bare && (
        <Form
          of="cloth"
          d="M-42-20C-44-52-24-63 0-63S44-52 42-20Q0-35-42-20Z"
          lines="M-41-33Q0-48 41-33"
        />
      )}
    </>
  );
}

export function Ear() {
  return (
    <Form
      of="skin"
      d="M3 3C1-8-14-7-14 5C-14 13-8 16-6 21C-3 26 4 23 3 16Z"
      lines="M-1 3C-3-3-10-2-10 5Q-10 10-6 14M0 8Q-5 8-2 15"
    />
  );
}

/** Looks to the right of the sheet. */
export function SideHead({ bare, ...position }: Position & { bare?: boolean }) {
  return (
    <At {...position}>
      <Form
        of="skin"
        d="M-30 24C-60-60 36-70 40-14Q41-7 39-2L49 16Q51 21 42 23Q41 26 43 30L40 33Q43 36 39 39Q42 52 28 52Q10 49-2 36"
      />
      <Form of="hair" d={SIDE_HAIR} />
      <Ear />
      {!bare && (
        <Form of="cloth" d="M35-33C28-70-54-76-49-10Q-10-29 35-33Z" lines="M29-44Q-12-42-48-23" />
      )}
    </At>
  );
}
