import { useEffect, useRef } from 'react';
import type { SectionList } from 'react-native';

/** Returns the ref of a SectionList that jumps to its top whenever `scrollResetKey` changes. */
export function useSectionListRef<Item, Section>(scrollResetKey: string) {
  const listRef = useRef<SectionList<Item, Section>>(null);

  useEffect(() => {
    listRef.current?.getScrollResponder()?.scrollTo({ y: 0, animated: false });
  }, [scrollResetKey]);

  return listRef;
}
