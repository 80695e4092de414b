import {
  NARRATION_DURATION,
  savePainting,
  traceGlyph,
} from './activityActions';
import { dropChoice } from './matchActions';
import { advanceTime } from './system';
import { openItem, tapControl } from './userActions';

/** Each function plays one activity from Home until its celebration starts. */
export const PLAYTHROUGHS = {
  'a letter card': async () => {
    await openItem('Look & Listen', 'Aa');
    await advanceTime(NARRATION_DURATION);
  },
  'a number card': async () => {
    await openItem('Look & Listen', '1');
    await tapControl('balloon 1');
  },
  Trace: async () => {
    await openItem('Trace', 'A');
    await traceGlyph('A');
  },
  Paint: async () => {
    await openItem('Paint', 'A');
    await savePainting('A');
  },
  Match: async () => {
    await tapControl('Match');
    await dropChoice('A');
  },
};
