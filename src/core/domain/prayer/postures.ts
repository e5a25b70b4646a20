/** A position of the body in the prayer. Each has one drawing. */
export type Posture =
  | 'standing' // arms at the sides, for the intention
  | 'takbir' // hands raised
  | 'qiyam' // hands folded
  | 'ruku'
  | 'itidal' // standing up after ruku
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
