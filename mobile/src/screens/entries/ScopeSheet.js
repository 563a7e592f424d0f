import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/layout/ListRow';
import { RowGroup } from '../../components/layout/RowGroup';
import { Sheet } from '../../components/layout/Sheet';

const ICONS = { date: 'today-outline', later: 'arrow-forward-outline', all: 'repeat' };

/** Asks which dates of a repeat an `action`, 'edit' or 'delete', is for. It is closed while there is none. */
export function ScopeSheet({ action, onChoose, onClose }) {
  const { t } = useTranslation();
  function choose(scope) {
    onClose();
    onChoose(scope);
  }
  return (
    <Sheet open={Boolean(action)} title={action && t(`entries.scope.${action}`)} onClose={onClose}>
      <RowGroup>
        {Object.entries(ICONS).map(([scope, icon]) => (
          <ListRow
            key={scope}
            icon={icon}
            tone={action === 'delete' ? 'danger' : undefined}
            title={t(`entries.scope.${scope}`)}
            onPress={() => choose(scope)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
