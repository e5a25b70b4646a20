// Hands start at the wrist and feet at the ground. They match a head of 100 units.
import { At, Form, type Position } from './pen';

function skinPart(d: string, lines?: string) {
  return function SkinPart(position: Position) {
    return (
      <At {...position}>
        <Form of="skin" d={d} lines={lines} />
      </At>
    );
  };
}

/** Fingers up and thumb to the left: the back of a right hand, or the palm of a left one. */
export const OpenHand = skinPart(
  'M-12.5 0C-14-10-24-18-31-35C-34-42-26-45-22-39L-16-29L-17-67a4.3 4.3 0 0 1 8.6-1L-8-73a4.4 4.4 0 0 1 8.8 0L1-69a4.2 4.2 0 0 1 8.4 0L10-59a3.9 3.9 0 0 1 7.8 1C18-40 20-20 14-8L12.5 0',
  'M-8.4-68L-7.5-42M.8-70V-43M9.5-61L9-41',
);

/** The same hand at rest, with its thumb close. */
export const RestingHand = skinPart(
  'M-12.5 0C-13-10-22-18-22-41C-22-48-15-48-14-41L-13-65a3.8 3.8 0 0 1 7.5-1V-70a3.9 3.9 0 0 1 7.8 0V-67a3.7 3.7 0 0 1 7.4 0V-58a3.4 3.4 0 0 1 6.8 0C17-38 18-20 13.5-8L12.5 0',
  'M-14-41L-12-26M-5.5-66V-43M2.3-67V-43M9.7-58V-41',
);

/** Palm down, seen from the side, with the fingers to the right. */
export const FlatHand = skinPart(
  'M-14-12L-4 8Q0 15 12 15H58Q66 13 62 8Q74 8 72 2Q78-3 68-6L36-11Q20-14 10-24',
  'M62 8L38 5M72 2L40-3',
);

/** A right hand from its thumb side, closed but for the index finger. */
export const PointingHand = skinPart(
  'M-24-12Q12-12 30-22L66-40C73-43 77-35 71-31L44-14Q58-14 58-7Q58-3 54-2Q59 5 51 8Q53 15 44 16Q20 20 4 12H-24',
  'M54-2L42-4M51 8L40 6M14-3Q26-9 42-8Q48-4 42 0L28 4',
);

/** Palm up and hollow, with the fingers to the left. */
export const CuppedHand = skinPart(
  'M0 12.5C-4 13-12 20-26 19C-44 18-58 10-66-6C-68-12-62-14-58-10Q-40-4-20-9Q-8-13 0-12.5',
  'M-61-3Q-50 7-34 8M-54 8Q-46 13-36 13.5M-4-4Q-16 2-32-1Q-38-5-32-7',
);

/** The index finger is in the ear and the thumb behind it. The origin is the wrist. */
export const EarHand = skinPart(
  'M-12.5 0C-16-14-30-24-34-42L-37-63a4.5 4.5 0 0 1 9-1L-24-46Q-18-36-11-39Q-9-46-11-53L-18-70a4 4 0 0 1 7.5-3L0-54L3-46Q10-54 13-45Q20-48 20-39Q27-39 25-30C23-18 14-12 12.5 0',
  'M3-46L2-37M13-45L10-34M20-39L17-30',
);

/** From the wrist down to the elbow. Its round ends let a hand or an upper arm join at any angle. */
export const Forearm = skinPart(
  'M-12.5 0C-13 34-25 64-21 104A21 21 0 0 0 21 104C25 64 13 34 12.5 0A12.5 12.5 0 0 0-12.5 0',
);

export const SideFoot = skinPart(
  'M-17-62L-17-32C-25-16-28 0-12 0H62C72 0 72-10 62-12C42-16 22-26 16-40V-62',
  'M-6-30q0 7 7 6',
);

/** Standing on toes that bend forward, to the right. The shin joins from the right. */
export const UprightFoot = skinPart(
  'M56-73L18-76C6-85-12-83-12-68C-11-54-3-46-6-20Q-8 0 8 0H26C34 0 34-9 26-11Q17-12 18-19Q22-38 36-42L56-40',
  'M12-66q2 7 9 5M16-5H30',
);

/** The outline of a right foot seen from above, toes up, with the origin at its heel. */
export const Footprint = skinPart(
  'M0 0C-20 0-14-22-11-36C-10-48-19-54-18-70C-22-90-6-93-6-80C-6-90 3-89 2-78C4-86 11-84 9-75C12-81 17-78 15-71C19-75 22-71 20-64C22-48 15-34 15-18Q15 0 0 0Z',
  'M-6-80V-72M2-78V-71M9-75L8-68M15-71L14-65',
);
