import { type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { usePalette } from '@/hooks/use-palette';
import { Mirrored } from './mirrored';

const ACROSS = 200;
const RADIUS = 98;

/** The point on the rim, so much of a turn clockwise from the top. */
function rim(turn: number): string {
  const angle = turn * 2 * Math.PI;
  return `${(RADIUS * Math.sin(angle)).toFixed(2)} ${(-RADIUS * Math.cos(angle)).toFixed(2)}`;
}

/** Two arcs, as one cannot draw a whole turn. */
function wedge(from: number, to: number): string {
  const arc = `A ${RADIUS} ${RADIUS} 0 0 1`;
  return `M 0 0 L ${rim(from)} ${arc} ${rim((from + to) / 2)} ${arc} ${rim(to)} Z`;
}

const sumOf = (parts: { value: number }[]): number =>
  parts.reduce((sum, { value }) => sum + value, 0);

/** Only a picture: its key gives the figures. */
export function Pie({ parts }: { parts: { value: number; colour: string }[] }): ReactElement {
  const { card } = usePalette();
  const turnAt = (index: number): number => sumOf(parts.slice(0, index)) / sumOf(parts);
  return (
    <View style={{ alignItems: 'center' }} testID="pie">
      <Mirrored>
        <Svg width={ACROSS} height={ACROSS} viewBox="-100 -100 200 200">
          {parts.map(({ colour }, index) => (
            <Path
              key={index}
              d={wedge(turnAt(index), turnAt(index + 1))}
              fill={colour}
              stroke={card}
              strokeWidth={parts.length > 1 ? 2 : 0}
            />
          ))}
          <Circle r={RADIUS / 2} fill={card} />
        </Svg>
      </Mirrored>
    </View>
  );
}
