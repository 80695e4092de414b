/** A phone reports a pressed mouse as one touch, and a browser as none. */
export function reportMouseAsFinger(touchMonitor) {
  const addMouseListener = (eventType, reportTouch, touches) => {
    const handleEvent = ({ pointerType }) => {
      if (pointerType === 'mouse') {
        reportTouch({ nativeEvent: { touches } });
      }
    };
    window.addEventListener(eventType, handleEvent, { capture: true });
  };

  addMouseListener('pointerdown', touchMonitor.reportTouchStart, ['mouse']);
  addMouseListener('pointerup', touchMonitor.reportTouchEnd, []);
}
