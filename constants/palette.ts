const light = {
  page: '#F7F9F9',
  card: '#FFFFFF',
  quiet: '#F3F4F6',
  line: '#E5E7EB',
  outline: '#8791A3',
  ink: '#374151',
  muted: '#666D7B',
  accent: '#0F766E',
  wash: '#EAF6F4',
  onAccent: '#FFFFFF',
  danger: '#CB2121',
  hero: '#0F766E',
  onHero: '#FFFFFF',
  sun: '#FCD34D',
  scrim: '#0000008C',
};

export type PaletteRole = keyof typeof light;
export type Palette = Record<PaletteRole, string>;

const dark: Palette = {
  ...light,
  page: '#0F172A',
  card: '#1E293B',
  quiet: '#334155',
  line: '#334155',
  outline: '#7A8DAB',
  ink: '#E7E5E4',
  muted: '#A2AFC1',
  accent: '#15C0AD',
  wash: '#14363F',
  onAccent: '#0F172A',
  danger: '#F98C8C',
  hero: '#115E59',
};

export const PALETTES = { light, dark };
