import fc from 'fast-check';
import GLYPHS from '../../src/content/glyphs.json';
import { createTraceState } from '../../src/domain/traceProgress';
import {
  addOffset,
  applyTraceEvents,
  createContactEvents,
  createDragEvents,
  createOffsetArbitrary,
  isComplete,
} from '../helpers/traceEvents';

const SEED = 4;
const ITEM_IDS = Object.keys(GLYPHS);

// Contacts are relative to the green dot, since uniformly random ones would
// nearly all be ignored. Each point is [samples to advance, offset].
const contactArbitrary = fc.record({
  points: fc.array(fc.tuple(fc.nat(40), createOffsetArbitrary(16)), {
    minLength: 1,
    maxLength: 6,
  }),
  createEvents: fc.constantFrom(createContactEvents, createDragEvents),
});

function getRemainingSamples({ strokeSamples, strokeIndex, progressIndex }) {
  return strokeSamples[strokeIndex].slice(progressIndex);
}

function applyRandomContact(state, { points, createEvents }) {
  const samples = getRemainingSamples(state);
  const positions = [];
  let sampleIndex = 0;
  for (const [advanceCount, offset] of points) {
    positions.push(addOffset(samples[sampleIndex], offset));
    sampleIndex = (sampleIndex + advanceCount) % samples.length;
  }
  return applyTraceEvents(state, createEvents(positions));
}

test('after any contacts, following the stroke from the green dot finishes it', () => {
  const property = fc.property(
    fc.constantFrom(...ITEM_IDS),
    fc.array(contactArbitrary),
    (itemId, contacts) => {
      let state = createTraceState(GLYPHS[itemId].strokes);
      for (const contact of contacts) {
        state = applyRandomContact(state, contact);
        fc.pre(!isComplete(state));
      }

      const events = createContactEvents(getRemainingSamples(state));

      expect(applyTraceEvents(state, events).strokeIndex).toBe(
        state.strokeIndex + 1,
      );
    },
  );

  fc.assert(property, { seed: SEED, numRuns: 500 });
});
