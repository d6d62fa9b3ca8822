import { useEffect, useRef } from 'react';

/** For a callback that can outlive its component, such as the handler of a slow response. */
export function useIsMountedRef() {
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  return isMountedRef;
}
