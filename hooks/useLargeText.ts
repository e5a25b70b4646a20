import { useTextScale } from './useTextScale';

const LARGE = 1.2;

/** Whether text is so large that ornaments, and parts that stand beside it, must give way. */
export const useLargeText = () => useTextScale() > LARGE;
