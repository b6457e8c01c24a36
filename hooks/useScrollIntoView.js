import { useRef } from 'react';
import { spacing } from '../config/theme';

/**
 * Returns `scrollIntoView(view)` for the views in a list's header. The list takes `listProps`, and
 * the header's root view takes `headerRef`.
 */
export const useScrollIntoView = () => {
  const listRef = useRef(null);
  const headerRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });

  const scrollIntoView = (view) =>
    view.measureLayout(headerRef.current, (left, top, width, height) => {
      const viewport = viewportRef.current;
      const minOffset = Math.min(top, top + height + spacing.xl - viewport.height);
      if (viewport.top < minOffset || viewport.top > top) {
        listRef.current?.getScrollResponder().scrollTo({ y: Math.max(0, minOffset) });
      }
    });

  const listProps = {
    ref: listRef,
    onLayout: ({ nativeEvent }) => {
      viewportRef.current.height = nativeEvent.layout.height;
    },
    onScroll: ({ nativeEvent }) => {
      viewportRef.current.top = nativeEvent.contentOffset.y;
    },
  };

  return { listProps, headerRef, scrollIntoView };
};
