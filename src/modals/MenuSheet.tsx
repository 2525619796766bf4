import type {ReactElement} from 'react';

import MenuRow, {type MenuRowProps} from '@/components/MenuRow';

import Sheet, {type SheetControlProps} from './Sheet';

export type MenuItem = Pick<
  MenuRowProps,
  'icon' | 'label' | 'onPress' | 'isDestructive'
>;

interface MenuSheetProps extends SheetControlProps {
  title: string;
  items: MenuItem[];
}

/** An overflow menu. Choosing an item closes the sheet. */
export default function MenuSheet({
  items,
  ...sheetProps
}: MenuSheetProps): ReactElement {
  return (
    <Sheet {...sheetProps}>
      {items.map(item => (
        <MenuRow
          key={item.label}
          {...item}
          hasChevron={false}
          onPress={() => {
            sheetProps.onClose();
            item.onPress();
          }}
        />
      ))}
    </Sheet>
  );
}
