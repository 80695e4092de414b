/**
 * Fault injection for a device from storageDevice.js. A step is one call that
 * changes paintingStore or thumbnailFiles, indexed from 0 in call order.
 */

function interceptSteps({ paintingStore, thumbnailFiles }, isStepFailing) {
  const stepNames = [];

  function interceptMethod(adapter, methodName, stepName) {
    const callOriginal = adapter[methodName];
    adapter[methodName] = (...parameters) => {
      const stepIndex = stepNames.length;
      stepNames.push(stepName);
      if (isStepFailing(stepIndex)) {
        throw new Error(`Injected failure at step ${stepIndex}, ${stepName}.`);
      }
      return callOriginal(...parameters);
    };
  }

  interceptMethod(paintingStore, 'set', 'set key');
  interceptMethod(paintingStore, 'remove', 'remove key');
  interceptMethod(thumbnailFiles, 'write', 'write file');
  interceptMethod(thumbnailFiles, 'remove', 'remove file');
  return stepNames;
}

/** Returns an array to which the name of each later step is appended. */
export function recordSteps(device) {
  return interceptSteps(device, () => false);
}

export function injectWriteFailure(device, failingIndex) {
  interceptSteps(device, stepIndex => stepIndex === failingIndex);
}

/** No step from `killIndex` onwards takes effect, rollback included. */
export function injectProcessKill(device, killIndex) {
  interceptSteps(device, stepIndex => stepIndex >= killIndex);
}
