import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { AccessibilityInfo } from 'react-native';

import { Snackbar, type SnackbarContent } from '~/components/ui/overlays/Snackbar';

/** Shows `content` in place of the current snackbar; `null` hides it. */
export type ShowSnackbar = (content: SnackbarContent | null) => void;

const MESSAGE_DURATION_MS = 4_000;
const ACTION_DURATION_MS = 12_000;

export const SnackbarContext = createContext<ShowSnackbar | null>(null);

export function SnackbarProvider({ children }: PropsWithChildren): ReactElement {
  const [content, setContent] = useState<SnackbarContent | null>(null);

  useEffect(() => {
    if (!content) {
      return;
    }
    AccessibilityInfo.announceForAccessibility(content.message);
    const timer = setTimeout(
      () => setContent(null),
      content.action ? ACTION_DURATION_MS : MESSAGE_DURATION_MS
    );
    return () => clearTimeout(timer);
  }, [content]);

  return (
    <SnackbarContext value={setContent}>
      {children}
      {content && <Snackbar {...content} onDismiss={() => setContent(null)} />}
    </SnackbarContext>
  );
}
