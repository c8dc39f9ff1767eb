import type { SkyStyle } from "@noonmark/domain";
import type { ReactElement } from "react";
import { Circle, Path } from "react-native-svg";

import { TEST_IDS } from "../../testing/testIds";

export type MoonShape = { illumination: number; litSide: "left" | "right" };

/** Returns the lit part of a disc centered on the origin: one limb, then the terminator. */
export function getMoonLitPath({ illumination, litSide }: MoonShape, radius: number): string {
  const isLimbClockwise = litSide === "right";
  // The terminator of a gibbous moon continues in the direction of the limb; a crescent's turns back.
  const isTerminatorClockwise = illumination > 0.5 ? isLimbClockwise : !isLimbClockwise;
  const terminatorRadius = radius * Math.abs(1 - 2 * illumination);
  return [
    `M0 ${-radius}`,
    `A${radius} ${radius} 0 0 ${Number(isLimbClockwise)} 0 ${radius}`,
    `A${terminatorRadius} ${radius} 0 0 ${Number(isTerminatorClockwise)} 0 ${-radius}Z`,
  ].join("");
}

type MoonDiscProps = { shape: MoonShape; radius: number; skyStyle: SkyStyle };

/** SVG content centered on the origin. The outline keeps a new moon visible. */
export function MoonDisc({ shape, radius, skyStyle }: MoonDiscProps): ReactElement {
  return (
    <>
      <Circle
        r={radius - 0.4}
        fill={skyStyle.moonShadowColor}
        stroke={skyStyle.moonLitColor}
        strokeOpacity={0.35}
        strokeWidth={0.8}
      />
      <Path
        testID={TEST_IDS.main.moon}
        d={getMoonLitPath(shape, radius)}
        fill={skyStyle.moonLitColor}
      />
    </>
  );
}
