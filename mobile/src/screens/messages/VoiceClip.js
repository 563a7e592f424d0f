import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Icon } from '../../components/content/Icon';
import { Meter } from '../../components/feedback/Meter';
import { Tappable } from '../../components/controls/Tappable';
import { Txt } from '../../components/content/Txt';
import { space, TARGET } from '../../theme';
import { usePlayback } from './usePlayback';
import { clipLength } from './wording';

const SHAPE = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: space.small,
  width: 190,
  maxWidth: '100%',
  minHeight: TARGET,
  marginVertical: -6,
};

/** A voice message's player, drawn in one colour, `ink`. */
export function VoiceClip({ message: { audioKey, durationS }, ink }) {
  const { t } = useTranslation();
  const { isPlaying, isLoading, isBarred, seconds, toggle } = usePlayback(audioKey);
  const label = isPlaying ? t('messages.voice.pause') : t('messages.voice.play', { length: clipLength(durationS) });
  return (
    <Tappable aria-label={label} style={SHAPE} disabled={isBarred} onPress={toggle}>
      {isLoading ? (
        <ActivityIndicator aria-hidden color={ink} style={{ width: 30 }} />
      ) : (
        <Icon name={isPlaying ? 'pause-circle' : 'play-circle'} size={30} color={ink} />
      )}
      <Meter share={durationS ? seconds / durationS : 0} color={ink} thickness={4} style={{ flex: 1 }} />
      <Txt variant="caption" weight="semibold" color={ink} style={{ fontVariant: ['tabular-nums'] }}>
        {clipLength(seconds || durationS)}
      </Txt>
    </Tappable>
  );
}
