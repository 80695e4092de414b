import { COLORS } from './tokens';

export const ACTIVITIES = ['look', 'trace', 'paint', 'match'];

export const ACTIVITY_PALETTES = {
  look: COLORS.red,
  trace: COLORS.blue,
  paint: COLORS.purple,
  match: COLORS.amber,
};
