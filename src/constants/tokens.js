/**
 * Design tokens, shared by components and tailwind.config.js.
 * A palette is { base, edge, tint }: a face, its darker edge, and a pale ground.
 */
export const COLORS = {
  green: { base: '#2FA24C', edge: '#1F7A37', tint: '#DFF5E1' },
  red: { base: '#F5573F', edge: '#B93320', tint: '#FFE4DC' },
  blue: { base: '#1C98E6', edge: '#1271AE', tint: '#D9F0FF' },
  purple: { base: '#9B6CF2', edge: '#7142CC', tint: '#ECE2FF' },
  amber: { base: '#FFB524', edge: '#CF8200', tint: '#FFF0C9' },
  pink: { base: '#EE549A', edge: '#C02F72', tint: '#FFE0EE' },
  orange: { base: '#E87400', edge: '#B35900', tint: '#FFE8CF' },
  neutral: { base: '#FFFFFF', edge: '#23303B26', tint: '#F2F4F6' },
  ink: {
    DEFAULT: '#23303B',
    soft: '#4B5563',
    muted: '#7D8894',
    faint: '#D5DAE0',
  },
  guide: { fill: '#EEF8FF', outline: '#B3DDF8', trail: '#6FC3F7' },
  cream: '#FFFBF2',
  white: '#FFFFFF',
  transparent: 'transparent',
};

export const CRAYON_COLORS = {
  red: '#F0443A',
  orange: '#FF8F1F',
  yellow: '#FFD21F',
  green: '#43B85C',
  blue: '#2F8FF0',
  purple: '#9B5CF2',
  pink: '#F76BAA',
  brown: '#96603A',
};

/** PostScript names, which are also the file names in assets/fonts. */
export const FONTS = {
  display: 'RedditSans-ExtraBold',
  body: 'RedditSans-Medium',
};

export const RADII = { group: 24, tile: 30, card: 40, pill: 999 };

/** Corner radius of a square tile, as a share of its width. */
export const TILE_RADIUS_RATIO = 0.27;

/** Padding around a card's glyph or picture, as a share of its short side. */
export const CARD_PADDING_RATIO = 0.06;

export const CARD_SHADOW = { boxShadow: '0 6px 16px rgba(35, 48, 59, 0.1)' };

export const DISABLED_STYLE = { opacity: 0.4 };
export const ROUND_STROKE_PROPS = {
  fill: 'none',
  strokeLinecap: 'round',
  strokeLinejoin: 'round',
};

/** Lengths in dp. */
export const MIN_TARGET_SIZE = 64;
export const MAX_BUTTON_SIZE = 88;
export const BUTTON_EDGE_HEIGHT = 5;
export const PILL_BUTTON_SIZE = { width: 200, height: 100 };

/** A finger that moves further than this many dp is not tapping. */
export const MAX_PRESS_DRIFT = 20;
