import { type ReactElement, type ReactNode, useDeferredValue } from "react";
import { useAppTheme } from "@/hooks/useAppTheme";
import { ThemeContext } from "@/theme/theme";

interface ThemeProviderProps {
  /** Applies a theme change at transition priority, after the visible screen has been painted. */
  isDeferred?: boolean;
  children: ReactNode;
}

/** Each screen has its own: a single provider at the root would re-render every hidden screen synchronously. */
export function ThemeProvider({ isDeferred, children }: ThemeProviderProps): ReactElement {
  const theme = useAppTheme();
  const deferredTheme = useDeferredValue(theme);
  return <ThemeContext value={isDeferred ? deferredTheme : theme}>{children}</ThemeContext>;
}
