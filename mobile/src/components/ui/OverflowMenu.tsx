import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { Column } from './Stack';

export type OverflowAction = Pick<ListRowProps, 'title' | 'description' | 'icon' | 'isDestructive'> & {
  onPress(): void;
};

interface OverflowMenuProps {
  /** Falsy entries are left out, and the button is hidden when none remains. */
  items: (OverflowAction | false | null | undefined)[];
  variant?: 'square' | 'plain';
}

export function OverflowMenu({ items, variant }: OverflowMenuProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const visibleItems = items.filter((item): item is OverflowAction => Boolean(item));
  if (visibleItems.length === 0) return null;

  const selectItem = (item: OverflowAction) => {
    setIsOpen(false);
    item.onPress();
  };
  return (
    <>
      <IconButton
        icon={Ellipsis}
        variant={variant}
        label={t('common.moreOptions')}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('common.moreOptions')} onClose={() => setIsOpen(false)}>
          <Column gap="none">
            {visibleItems.map((item) => (
              <ListRow key={item.title} {...item} trailing={null} onPress={() => selectItem(item)} />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
