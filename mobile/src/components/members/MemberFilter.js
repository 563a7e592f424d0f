import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { space } from '../../theme';
import { Inline } from '../layout/Layout';
import { MemberAvatar } from './MemberAvatar';
import { Pill } from '../controls/Pill';

/**
 * The legend of member colours, which is also a filter or a multi-select. `value` holds the chosen ids, and none chosen
 * is "Everyone", unless `everyone` is false. It scrolls sideways, or with `wrap` takes more lines.
 */
export function MemberFilter({ members, value, onChange, label, everyone = true, wrap, style, contentContainerStyle }) {
  const { t } = useTranslation();
  const pills = (
    <Inline
      $wrap={wrap}
      role="group"
      aria-label={label ?? t('common.memberFilter')}
      style={[{ rowGap: 0 }, wrap && style]}
    >
      {everyone && <Pill label={t('common.everyone')} selected={value.length === 0} onPress={() => onChange([])} />}
      {members.map((member) => (
        <Pill
          key={member.id}
          label={member.nickname}
          color={member.color}
          leading={<MemberAvatar member={member} size={26} style={{ marginLeft: -space.small }} />}
          selected={value.includes(member.id)}
          onPress={() => onChange(xor(value, [member.id]))}
        />
      ))}
    </Inline>
  );
  if (wrap) return pills;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={[{ flexGrow: 0, flexShrink: 0 }, style]}
      contentContainerStyle={contentContainerStyle}
    >
      {pills}
    </ScrollView>
  );
}
