import { createContext, useContext } from 'react';

export type ViewerScope = 'learner' | 'parent';

export const ViewerScopeContext = createContext<ViewerScope>('learner');

/** Returns the token scope for routes that both a learner and a parent may read. */
export function useViewerScope(): ViewerScope {
  return useContext(ViewerScopeContext);
}
