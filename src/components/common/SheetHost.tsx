import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  useEffect,
  useState,
} from 'react';
import { View } from 'react-native';

import { useRequiredContext } from '../../contexts/useRequiredContext';
import { layout } from '../../styles/layout';

/** The ids of the open sheets, the topmost last, and their setter. */
type SheetStack = [string[], Dispatch<SetStateAction<string[]>>];

const SheetStackContext = createContext<SheetStack | null>(null);

/** TalkBack ignores `aria-modal`, so the content beneath a sheet must hide itself. */
export function getTalkBackImportance(isCovered: boolean) {
  return isCovered ? 'no-hide-descendants' : 'auto';
}

/** Registers a sheet while it is mounted, and returns whether a later sheet covers it. */
export function useSheetRegistration(sheetId: string): boolean {
  const [sheetIds, setSheetIds] = useRequiredContext(
    SheetStackContext,
    'SheetStackContext',
  );

  useEffect(() => {
    setSheetIds(ids => [...ids, sheetId]);
    return () => setSheetIds(ids => ids.filter(id => id !== sheetId));
  }, [setSheetIds, sheetId]);

  return sheetIds.slice(0, -1).includes(sheetId);
}

/** Renders every open sheet above `children`. */
export function SheetHost({ children }: PropsWithChildren) {
  const sheetStack = useState<string[]>([]);
  const [sheetIds] = sheetStack;

  return (
    <SheetStackContext value={sheetStack}>
      <PortalProvider>
        <View
          // Otherwise Fabric would move the screens to a new parent whenever a sheet opens.
          collapsable={false}
          importantForAccessibility={getTalkBackImportance(sheetIds.length > 0)}
          style={layout.fill}
        >
          {children}
        </View>
      </PortalProvider>
    </SheetStackContext>
  );
}
