import { useLingui } from '@lingui/react/macro';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactElement, useState } from 'react';

import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { runAfterPaint } from '@/ui/run-after-paint';
import { Sheet } from '@/ui/sheet';

import type { ItemAction } from './use-item-actions';

export function ItemMenu({ actions }: { readonly actions: readonly ItemAction[] }): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const runAction = (action: ItemAction): void => {
    setIsOpen(false);
    // iOS presents the share sheet on the topmost window, and would dismiss it with this one.
    runAfterPaint(action.run);
  };
  return (
    <>
      <IconButton icon={Ellipsis} size={20} label={t`More`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t`More`} onClose={() => setIsOpen(false)}>
          {actions.map((action) => (
            <Row
              key={action.name}
              icon={action.icon}
              title={action.label}
              accessory={null}
              onPress={() => runAction(action)}
            />
          ))}
        </Sheet>
      )}
    </>
  );
}
