/** Names of the clips that belong to no item. items.js holds the others. */

export const ACTIVITY_CLIPS = {
  look: 'activity_look',
  trace: 'activity_trace',
  paint: 'activity_paint',
  match: 'activity_match',
};

export const PROMPT_CLIPS = {
  pickItem: 'prompt_pick_item',
  countObjects: 'prompt_count_objects',
  tapPicture: 'prompt_tap_picture',
  tapObject: 'prompt_tap_object',
  tapArrow: 'prompt_tap_arrow',
  watchDemo: 'prompt_watch_demo',
  startTrace: 'prompt_start_trace',
  followArrows: 'prompt_follow_arrows',
  paintGlyph: 'prompt_paint_glyph',
  tapTick: 'prompt_tap_tick',
  matchLetter: 'prompt_match_letter',
  matchNumber: 'prompt_match_number',
  dragChoice: 'prompt_drag_choice',
  gallery: 'prompt_gallery',
  emptyGallery: 'prompt_empty_gallery',
};

/** Keyed by activity. Each is followed by an item's nameAudio. */
export const PRAISE_CLIPS = {
  look: 'praise_look',
  trace: 'praise_trace',
  paint: 'praise_paint',
  match: 'praise_match',
};

export const CHEER_CLIPS = [
  'cheer_well_done',
  'cheer_hooray',
  'cheer_you_did_it',
  'cheer_wonderful',
  'cheer_great_job',
  'cheer_fantastic',
  'cheer_brilliant',
  'cheer_amazing',
];

export const PAINT_TOOL_CLIPS = {
  red: 'color_red',
  orange: 'color_orange',
  yellow: 'color_yellow',
  green: 'color_green',
  blue: 'color_blue',
  purple: 'color_purple',
  pink: 'color_pink',
  brown: 'color_brown',
  eraser: 'tool_eraser',
};

export const EFFECT_CLIPS = {
  buttonPress: 'button_press',
  celebration: 'celebration',
  choiceReturn: 'choice_return',
  choiceSnap: 'choice_snap',
  mascotGiggle: 'mascot_giggle',
  starAward: 'star_award',
  strokeComplete: 'stroke_complete',
};

/** Also the values of the `track` setting. */
export const MUSIC_TRACKS = ['musicbox', 'xylophone', 'kalimba'];
