import { MINUTE } from '@family/rules/time/durations';
import keyBy from 'lodash/keyBy';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useRoutes } from '../../../api/route';
import { useSpots } from '../../../api/spots';
import { Banner } from '../../../components/feedback/Banner';
import { Column, Inline } from '../../../components/layout/Layout';
import { MapCanvas } from '../../../components/map/MapCanvas';
import { useFamilyArea } from '../../../components/map/useFamilyArea';
import { Txt } from '../../../components/content/Txt';
import { useBottomClearance } from '../../../hooks/useBottomClearance';
import { space } from '../../../theme';
import { formatClock, localTime } from '../../../utils/time';
import { RangeSlider } from './RangeSlider';
import { endsDuring, prepareRoute } from './routeDrawing';
import { RouteLayer } from './RouteLayer';
import { Timeline } from './Timeline';

const STEP_MS = 5 * MINUTE;
// Any larger and the times would wrap as they change, moving the slider under the finger.
const SPAN_TEXT_SCALE = 1.15;
const WHOLE_DAY = [0, Infinity];

/** The first and last instant of a date, which a change of clocks makes 23 or 25 hours long. */
const instantsOf = (date) => ({ from: +localTime(date).startOf('day'), to: +localTime(date).endOf('day') });

function useRouteBanner({ members, query: { error, isLoading, refetch }, hasRecord, isSpanEmpty }) {
  const { t } = useTranslation();
  if (error) return { tone: 'danger', message: error.message, actionLabel: t('common.retry'), onAction: refetch };
  if (members.length === 0) return { message: t('route.noneChosen') };
  if (isLoading) return { icon: 'hourglass', message: t('common.loading') };
  if (!hasRecord) return { message: t('route.nothingThatDay') };
  return isSpanEmpty && { message: t('route.nothingThen') };
}

/** The members' routes on one date, over the slider that picks a part of it. Its children stand between the two. */
export function DayOfRoutes({ members, date, fitKey, children }) {
  const { t } = useTranslation();
  const { spots } = useSpots();
  const area = useFamilyArea();
  const day = useMemo(() => instantsOf(date), [date]);
  const membersById = useMemo(() => keyBy(members, 'id'), [members]);
  const query = useRoutes(Object.keys(membersById), day);
  const prepared = useMemo(() => query.routes.map(prepareRoute), [query.routes]);
  const corners = useMemo(() => prepared.flatMap((route) => route.corners), [prepared]);

  const steps = Math.round((day.to - day.from) / STEP_MS);
  const [chosen, setChosen] = useState({ date, range: WHOLE_DAY });
  const [isDragging, setDragging] = useState(false);
  const range = (chosen.date === date ? chosen.range : WHOLE_DAY).map((step) => Math.min(step, steps));
  const momentAt = (step) => Math.min(day.from + step * STEP_MS, day.to);
  const clockAt = (step) => formatClock(momentAt(step));

  const [from, to] = range.map(momentAt);
  const ends = endsDuring(prepared, { from, to });
  const hasRecord = corners.length > 0;
  const banner = useRouteBanner({ members, query, hasRecord, isSpanEmpty: ends.length === 0 });

  return (
    <>
      <View style={{ flex: 1 }}>
        <MapCanvas
          label={t('route.map')}
          places={hasRecord ? corners : area.places}
          focusKey={`${date} ${query.routes.map(({ memberId }) => memberId)} ${fitKey}`}
          style={{ flex: 1 }}
        >
          <RouteLayer
            routes={prepared}
            span={{ from, to }}
            ends={ends}
            spots={spots}
            isChanging={isDragging}
            membersById={membersById}
          />
        </MapCanvas>
        {banner && (
          <Banner
            tone="accent"
            {...banner}
            style={{ position: 'absolute', bottom: 36, left: space.large, right: space.large }}
          />
        )}
      </View>
      <Column $gap={0} style={{ paddingTop: space.small, paddingBottom: useBottomClearance() }}>
        {children}
        <Inline
          style={{ justifyContent: 'space-between', paddingHorizontal: space.large, paddingVertical: space.xsmall }}
        >
          <Txt variant="label" tone="soft" maxFontSizeMultiplier={SPAN_TEXT_SCALE}>
            {t('route.time')}
          </Txt>
          <Txt variant="strong" maxFontSizeMultiplier={SPAN_TEXT_SCALE}>
            {t('route.span', { from: clockAt(range[0]), to: clockAt(range[1]) })}
          </Txt>
        </Inline>
        <View style={{ paddingHorizontal: space.small }}>
          <RangeSlider
            value={range}
            max={steps}
            labels={[t('route.from'), t('route.to')]}
            describe={clockAt}
            onDrag={setDragging}
            onChange={(next) => setChosen({ date, range: next })}
          >
            <Timeline routes={query.routes} membersById={membersById} day={day} />
          </RangeSlider>
        </View>
      </Column>
    </>
  );
}
