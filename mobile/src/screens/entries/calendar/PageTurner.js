import { addDays } from '@family/rules/time/days';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/content/Icon';
import { IconButton } from '../../../components/controls/IconButton';
import { Inline } from '../../../components/layout/Layout';
import { Tappable } from '../../../components/controls/Tappable';
import { Txt } from '../../../components/content/Txt';
import { space, TARGET } from '../../../theme';
import { localTime } from '../../../utils/time';

const TITLE = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: space.xsmall,
  minHeight: TARGET,
};

/** A month opens on its first day, or on today if that is in it. */
function monthsOn(day, months, today) {
  const first = localTime(day).startOf('month').plus({ months });
  return first.hasSame(localTime(today), 'month') ? today : first.toISODate();
}

/** The month's name between arrows that turn by a `unit`, "month" or "week". With `onFold`, the name swaps the two. */
export function PageTurner({ day, today, unit, onChoose, onFold }) {
  const { t } = useTranslation();
  const isWeek = unit === 'week';
  const turn = (step) => () => onChoose(isWeek ? addDays(day, 7 * step) : monthsOn(day, step, today));
  const month = localTime(day).toLocaleString({ month: 'long', year: 'numeric' });
  const name = (
    <Txt variant="heading" aria-live="polite" maxFontSizeMultiplier={1.3} style={{ flexShrink: 1 }}>
      {month}
    </Txt>
  );
  return (
    <Inline $gap={0} style={{ paddingHorizontal: 6 }}>
      <IconButton
        plain
        repeatable
        icon="chevron-back"
        label={t(`entries.calendar.${unit}.previous`)}
        onPress={turn(-1)}
      />
      {onFold ? (
        <Tappable aria-label={t(`entries.calendar.${unit}.fold`, { month })} onPress={onFold} style={TITLE}>
          {name}
          <Icon name={isWeek ? 'caret-down' : 'caret-up'} size={14} tone="soft" />
        </Tappable>
      ) : (
        <View style={TITLE}>{name}</View>
      )}
      <IconButton
        plain
        repeatable
        icon="chevron-forward"
        label={t(`entries.calendar.${unit}.next`)}
        onPress={turn(1)}
      />
    </Inline>
  );
}
