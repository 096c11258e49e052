import type { ReactElement } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';

const CENTER = 24;
const RADIUS = 9;
/** Prevents the exit of a U-turn from overlapping the entry. */
const MAX_TURN_DEG = 135;

interface RoundaboutIconProps {
  /** The direction of the exit: 0 is straight on, 90 is right. */
  turnDeg: number;
  isClockwise: boolean;
  size: number;
  color: string;
}

/** The icon font has only a left and a right exit, so the roundabout is drawn with its actual one. */
export function RoundaboutIcon({ turnDeg, isClockwise, size, color }: RoundaboutIconProps): ReactElement {
  const sign = isClockwise ? 1 : -1;
  const exitDeg = Math.abs(turnDeg) > MAX_TURN_DEG ? sign * MAX_TURN_DEG : turnDeg;
  const exitX = CENTER + RADIUS * Math.sin((exitDeg * Math.PI) / 180);
  const exitY = CENTER - RADIUS * Math.cos((exitDeg * Math.PI) / 180);
  const arcFlags = `${sign * exitDeg > 0 ? 1 : 0} ${isClockwise ? 1 : 0}`;

  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 48 48">
      <G fill="none" stroke={color} strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        <Circle cx={CENTER} cy={CENTER} r={RADIUS} strokeOpacity={0.35} />
        <Path d={`M24 45 V${CENTER + RADIUS} A${RADIUS} ${RADIUS} 0 ${arcFlags} ${exitX} ${exitY}`} />
        <Path d={`M24 ${CENTER - RADIUS} V3 M19 7.5 l5 -5 l5 5`} transform={`rotate(${exitDeg} 24 24)`} />
      </G>
    </Svg>
  );
}
