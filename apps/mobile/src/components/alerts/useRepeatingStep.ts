import { useEffect, useEffectEvent, useState } from "react";

import { useServices } from "../../contexts/ServicesContext";

const HOLD_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 110;

type RepeatingStepProps = {
  delayLongPress: number;
  onLongPress: () => void;
  onPressOut: () => void;
};

/** Returns the props of a button that repeats `onStep` while it is held. */
export function useRepeatingStep(onStep: () => void, canStep: boolean): RepeatingStepProps {
  const { clock } = useServices().adapters;
  const [isHeld, setIsHeld] = useState(false);
  const step = useEffectEvent(onStep);

  // A button that is disabled at its limit may never report the release.
  if (isHeld && !canStep) {
    setIsHeld(false);
  }

  useEffect(() => {
    if (!isHeld) {
      return;
    }
    let cancelTimer: () => void;
    function repeatStep(): void {
      step();
      cancelTimer = clock.startTimer(repeatStep, REPEAT_INTERVAL_MS);
    }
    repeatStep();
    return () => cancelTimer();
  }, [clock, isHeld]);

  return {
    delayLongPress: HOLD_DELAY_MS,
    onLongPress: () => setIsHeld(true),
    onPressOut: () => setIsHeld(false),
  };
}
