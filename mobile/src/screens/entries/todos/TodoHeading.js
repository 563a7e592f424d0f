import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/content/Icon';
import { IconLine } from '../../../components/content/IconLine';
import { Column } from '../../../components/layout/Layout';
import { Tappable } from '../../../components/controls/Tappable';
import { Txt } from '../../../components/content/Txt';
import { space, TARGET } from '../../../theme';

const BAR = { flexDirection: 'row', alignItems: 'center', minHeight: TARGET, marginBottom: -space.small };

/** A section folds away, so that the next is within reach however long this one is. */
export function TodoHeading({ section: { name, count, isOpen }, onPress }) {
  const { t } = useTranslation();
  const label = t('entries.todos.section', { name: t(`entries.todos.sections.${name}`), count });
  return (
    <Column $gap={space.small}>
      <Tappable aria-label={label} aria-expanded={isOpen} onPress={onPress} style={BAR}>
        <Txt variant="label" tone="soft" style={{ flex: 1 }}>
          {label}
        </Txt>
        <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} tone="soft" />
      </Tappable>
      {count === 0 && isOpen && (
        <IconLine icon="checkmark-circle" tone="good">
          {t('entries.todos.clearToday')}
        </IconLine>
      )}
    </Column>
  );
}
