import { useLingui } from '@lingui/react/macro';
import { type ReactElement, useRef, useState } from 'react';

import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import type { CloseModal } from '@/ui/use-modal-dismissal';

import type { ItemAction } from './use-item-actions';

export function ItemMenu({ actions }: { readonly actions: readonly ItemAction[] }): ReactElement {
  const { t } = useLingui();
  const [isOpen, setIsOpen] = useState(false);
  const closeRef = useRef<CloseModal>(null);
  // iOS presents the share sheet on the topmost modal, and would dismiss it with this one.
  const runAction = (action: ItemAction): void => closeRef.current?.(action.run);
  return (
    <>
      <IconButton icon="Ellipsis" size={20} label={t`More`} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={t`More`} onClose={() => setIsOpen(false)} closeRef={closeRef}>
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
