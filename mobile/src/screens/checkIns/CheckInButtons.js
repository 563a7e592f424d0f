import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Icon } from '../../components/content/Icon';
import { Txt } from '../../components/content/Txt';
import { Button } from '../../components/controls/Button';
import { showFailure, showToast } from '../../components/feedback/toast';
import { Column, Inline } from '../../components/layout/Layout';
import { Pane } from '../../components/layout/Pane';
import { checkIn } from '../../sync/checkIns/actions';
import { useSharingChoice } from '../../sync/location/choice';
import { space } from '../../theme';
import { startCountdown, useCountdown } from './countdown';
import { KIND_LOOKS } from './looks';
import { useOthersWithPhones } from './useOthersWithPhones';

const HOLD_MS = 800;
// A phone's browser would take a hold for selecting text.
const TILE = { flex: 1, alignItems: 'center', gap: 2, padding: space.small, userSelect: 'none' };

function Tile({ kind, hint, busy, ...props }) {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const label = t(`checkIns.${kind}.button`);
  const tone = kind === 'help' ? 'danger' : 'accent';
  return (
    <Pane aria-label={label} aria-busy={Boolean(busy)} accessibilityHint={hint} style={TILE} {...props}>
      {busy ? (
        <ActivityIndicator aria-hidden color={tones[tone].ink} />
      ) : (
        <Icon name={KIND_LOOKS[kind].icon} size={20} tone={tone} />
      )}
      <Txt variant="caption" weight="semibold" align="center" maxFontSizeMultiplier={1.4}>
        {label}
      </Txt>
    </Pane>
  );
}

function CheckInTile({ kind }) {
  const { t } = useTranslation();
  const { mutate, isPending } = useMutation({ mutationFn: checkIn, onError: showFailure });
  return (
    <Tile kind={kind} hint={t('checkIns.onePosition')} busy={isPending} onPress={() => isPending || mutate(kind)} />
  );
}

function Countdown() {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const { secondsLeft, cancel, callNow } = useCountdown();
  if (!cancel) return null;
  return (
    <Pane role="alert" style={{ borderWidth: 2, borderColor: tones.danger.fill }}>
      <Txt variant="subtitle">{t('checkIns.help.countdown', { seconds: secondsLeft })}</Txt>
      <Txt variant="caption">{t('checkIns.help.notEmergency')}</Txt>
      <Inline $wrap>
        <Button kind="quiet" label={t('common.cancel')} style={{ flexGrow: 1 }} onPress={cancel} />
        <Button kind="danger" label={t('checkIns.help.now')} style={{ flexGrow: 1 }} onPress={callNow} />
      </Inline>
    </Pane>
  );
}

/** "I'm here", "Pick me up" and "I need help", for a member who has anyone to tell. */
export function CheckInButtons() {
  const { t } = useTranslation();
  const { isOn } = useSharingChoice();
  if (useOthersWithPhones().length === 0) return null;
  const explainHold = () =>
    showToast({ icon: 'finger-print', title: t('checkIns.help.hold'), message: t('checkIns.help.notEmergency') });

  return (
    <Column $gap={space.small}>
      <Inline style={{ alignItems: 'stretch' }}>
        <CheckInTile kind="here" />
        <CheckInTile kind="pickUp" />
        <Tile
          kind="help"
          hint={t('checkIns.help.hold')}
          // A hold that follows a tap at once must count.
          repeatable
          delayLongPress={HOLD_MS}
          accessibilityActions={[{ name: 'longpress', label: t('checkIns.help.button') }]}
          onAccessibilityAction={startCountdown}
          onLongPress={startCountdown}
          onPress={explainHold}
        />
      </Inline>
      {!isOn && (
        <Txt variant="caption" tone="soft" align="center">
          {t('checkIns.onePositionWhileOff')}
        </Txt>
      )}
      <Countdown />
    </Column>
  );
}
