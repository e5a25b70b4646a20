/** A position of the body in the prayer. Each has one drawing. */
export type Posture =
  | 'standing' // arms at the sides
  | 'intention' // the same, with the heart marked
  | 'takbir' // hands raised
  | 'qiyam' // hands folded
  | 'ruku'
  | 'itidal' // standing up after ruku
  | 'upright' // standing still after that
  | 'sujood'
  | 'sitting'
  | 'tashahhud'
  | 'tasleemRight'
  | 'tasleemLeft';

/** A stage of the ablution. Each has one drawing. */
export type WuduStage =
  | 'intention'
  | 'bismillah'
  | 'hands'
  | 'mouth'
  | 'nose'
  | 'face'
  | 'rightArm'
  | 'leftArm'
  | 'head'
  | 'ears'
  | 'rightFoot'
  | 'leftFoot'
  | 'shahada';
