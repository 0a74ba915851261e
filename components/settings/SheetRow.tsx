import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { OptionRow } from '@/components/ui/OptionRow';
import { Sheet } from '@/components/ui/Sheet';
import { useDisclosure } from '@/hooks/ui/useDisclosure';

interface SheetRowProps extends Pick<
  ComponentProps<typeof OptionRow>,
  'icon' | 'label' | 'description' | 'value'
> {
  isTall?: boolean;
  children: (closeSheet: () => void) => ReactNode;
}

/** A row that edits its value in a sheet of the same title. */
export function SheetRow({ isTall, children, ...row }: SheetRowProps): ReactElement {
  const sheet = useDisclosure();
  return (
    <>
      <OptionRow {...row} onPress={sheet.onOpen} />
      <Sheet {...sheet} title={row.label} isTall={isTall}>
        {children(sheet.onClose)}
      </Sheet>
    </>
  );
}
