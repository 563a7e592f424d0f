import { isStay } from '@family/rules/location/route';
import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const WIDTH = 1000;
const SHORTEST = 4;
const TICKS = [1, 2, 3, 4, 5, 6, 7].map((eighth) => (eighth * WIDTH) / 8);

/** The times between a leg's stays, as `[from, to]`. */
function journeysOf(leg) {
  const journeys = [];
  leg.slice(1).forEach((step, before) => {
    if (before === 0 || isStay(leg[before])) journeys.push([leg[before].until, step.at]);
    else journeys.at(-1)[1] = step.at;
  });
  return journeys;
}

/** A lane for each member across the day: faint where there is a record, and bold where they were on the move. */
export const Timeline = memo(function Timeline({ routes: all, membersById, day }) {
  const { color } = useTheme();
  const routes = all.filter(({ legs }) => legs.length > 0);
  const x = (moment) => ((moment - day.from) / (day.to - day.from)) * WIDTH;
  const lanes = Math.max(routes.length, 3);
  const outline = (spans, y) =>
    spans.map(([from, to]) => `M${x(from)} ${y}h${Math.max(SHORTEST, x(to) - x(from))}`).join('');

  return (
    <View aria-hidden style={{ flex: 1, marginVertical: 4 }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${lanes}`} preserveAspectRatio="none">
        <Path d={TICKS.map((tick) => `M${tick} 0v${lanes}`).join('')} stroke={color.hairline} strokeWidth={3} />
        {routes.flatMap(({ memberId, legs }, lane) => {
          const y = lane + (lanes - routes.length + 1) / 2;
          const recorded = legs.map((leg) => [leg[0].at, leg.at(-1).until]);
          const pen = { stroke: membersById[memberId].color, strokeWidth: 0.65 };
          return [
            <Path key={`${memberId} recorded`} d={outline(recorded, y)} opacity={0.3} {...pen} />,
            <Path key={`${memberId} moving`} d={outline(legs.flatMap(journeysOf), y)} {...pen} />,
          ];
        })}
      </Svg>
    </View>
  );
});
