import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useState,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';

export const OpenSheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

type Props = { children: ReactNode };

/**
 * Draws open sheets above `children` and hides `children` from screen readers meanwhile. Sheets
 * are not native modals, because iOS presents one modal at a time and a modal would cover the
 * release banner.
 */
export function SheetHost({ children }: Props): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);

  return (
    <OpenSheetCountContext value={setOpenSheetCount}>
      <PortalProvider>
        <View aria-hidden={openSheetCount > 0} collapsable={false} style={styles.content}>
          {children}
        </View>
      </PortalProvider>
    </OpenSheetCountContext>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
});
