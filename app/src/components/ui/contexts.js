import { createContext } from 'react';

/**
 * What a Screen tells its content. `needsMargin` is true where no ancestor applies the screen
 * margin; `bottomPadding` clears the floating button and the home indicator.
 */
export const ScreenLayoutContext = createContext({ needsMargin: false, bottomPadding: 0 });

export const IsInsideFooterContext = createContext(false);

export const IsInsideSheetContext = createContext(false);
