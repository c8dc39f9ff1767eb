import { DeviceEventEmitter } from "react-native";
import { State } from "react-native-gesture-handler";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";

import { TEST_IDS } from "../../src/testing/testIds";
import { perform } from "./appDriver";

type PanValues = { x?: number; translationX?: number; translationY?: number; velocityX?: number };

/** Performs a complete pan that ends with `values`. */
export function pan(gestureId: string, values: PanValues): Promise<void> {
  const event = { translationX: 0, translationY: 0, velocityX: 0, velocityY: 0, ...values };
  return perform(() => fireGestureHandler(getByGestureTestId(gestureId), [event, event, event]));
}

export function tapArc(): Promise<void> {
  return perform(() => fireGestureHandler(getByGestureTestId(TEST_IDS.arcGestures.tap)));
}

export function longPressArc(): Promise<void> {
  return perform(() => fireGestureHandler(getByGestureTestId(TEST_IDS.arcGestures.longPress)));
}

// fireGestureHandler always ends a gesture, so an open drag needs the native events.
function emitArcDragEvent(eventName: string, event: object): Promise<void> {
  const { handlerTag } = getByGestureTestId(TEST_IDS.arcGestures.drag);
  return perform(() => DeviceEventEmitter.emit(eventName, { handlerTag, ...event }));
}

export function startArcDrag(x: number): Promise<void> {
  const event = { oldState: State.BEGAN, state: State.ACTIVE, x };
  return emitArcDragEvent("onGestureHandlerStateChange", event);
}

export function moveArcDrag(x: number): Promise<void> {
  return emitArcDragEvent("onGestureHandlerEvent", { state: State.ACTIVE, x });
}

export function endArcDrag(finalState: State = State.END): Promise<void> {
  const event = { oldState: State.ACTIVE, state: finalState };
  return emitArcDragEvent("onGestureHandlerStateChange", event);
}
