import fc from 'fast-check';
import {
  applyTraceEvent,
  createTraceState,
} from '../../src/domain/traceProgress';

/** Returns the events of a pointer that moves through points and stays down. */
export function createDragEvents(points) {
  return points.map(({ x, y }, index) => ({
    type: index === 0 ? 'down' : 'move',
    x,
    y,
  }));
}

/** Returns the events of a whole contact. One point gives a tap. */
export function createContactEvents(points) {
  const { x, y } = points.at(-1);
  return [...createDragEvents(points), { type: 'up', x, y }];
}

export function applyTraceEvents(state, events) {
  return events.reduce(applyTraceEvent, state);
}

/** Returns the state of strokes after events, from the initial state. */
export function traceStrokes(strokes, events) {
  return applyTraceEvents(createTraceState(strokes), events);
}

export function isComplete(state) {
  return state.strokeIndex === state.strokeSamples.length;
}

export function addOffset(point, { x = 0, y = 0 }) {
  return { x: point.x + x, y: point.y + y };
}

/** Generates { x, y } offsets of up to maxPercent of the box on each axis. */
export function createOffsetArbitrary(maxPercent) {
  const coordinate = fc
    .integer({ min: -maxPercent, max: maxPercent })
    .map(percent => percent / 100);
  return fc.record({ x: coordinate, y: coordinate });
}
