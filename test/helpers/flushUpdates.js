import { act, screen } from '@testing-library/react-native';

const FRAME_MS = 20;
const SHEET_ANIMATION_MS = 300;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

const measuredViews = new WeakSet();

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

// A virtualized list that receives no layout renders its initial rows, which suits most tests.
const listUnmeasuredViews = (node) => {
  if (typeof node === 'string' || node.props.getItemCount) {
    return [];
  }
  const isUnmeasured =
    typeof node.type === 'string' && node.props.onLayout && !measuredViews.has(node);
  return [...(isUnmeasured ? [node] : []), ...node.children.flatMap(listUnmeasuredViews)];
};

/** Jest has no layout engine, and a sheet opens only after its views report a size. */
const emitLayouts = () =>
  act(async () => {
    for (const view of listUnmeasuredViews(screen.UNSAFE_root)) {
      measuredViews.add(view);
      view.props.onLayout({ ...LAYOUT_EVENT, persist: () => {} });
    }
  });

/** Completes pending commands, queries, layouts and animations. `Date.now()` does not change. */
export const flushUpdates = async () => {
  const now = Date.now();
  await advanceTimers(0);
  await advanceTimers(FRAME_MS);
  await emitLayouts();
  await advanceTimers(SHEET_ANIMATION_MS);
  jest.setSystemTime(now);
};
