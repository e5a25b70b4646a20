/** Each material of the drawings, as its fill and the colour of its outline. */
const light = {
  skin: ['#E9B98F', '#A9703F'],
  hair: ['#4A3A33', '#33261F'],
  cloth: ['#FFFFFF', '#6B7C8F'],
  shade: ['#DCE4EB', '#6B7C8F'],
  mat: ['#17897F', '#A7E3D8'],
  water: ['#8FD3F7', '#1583C7'],
  metal: ['#C3CDD8', '#6B7C8F'],
  gold: ['#FCD34D', '#B7791F'],
  wall: ['#D6EDE9', '#D6EDE9'],
} as const;

export type Material = keyof typeof light;
export type Materials = Record<Material, readonly [fill: string, edge: string]>;

const dark: Materials = {
  ...light,
  skin: ['#DDAA7E', '#8F5A2E'],
  hair: ['#5E493E', '#2A1F1A'],
  cloth: ['#E6EBF0', '#5A6B80'],
  shade: ['#BAC6D3', '#5A6B80'],
  mat: ['#14776F', '#7CCFC2'],
  water: ['#7CC8F2', '#2B9FE6'],
  metal: ['#9FACBF', '#4B5A70'],
  wall: ['#1A4650', '#1A4650'],
};

export const DRAWING_PALETTES = { light, dark };
