import { act, screen } from '@testing-library/react-native';

const FRAME_MS = 20;
const SHEET_ANIMATION_MS = 300;
const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 844 } } };

const measuredViews = new WeakSet();

const advanceTimers = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

const listUnmeasuredViews = (node) => {
  // Reading `props` walks to the root of the tree, so composite components are skipped.
  const { onLayout, getItemCount } = typeof node.type === 'string' ? node.props : {};
  // A virtualized list that receives no layout renders its initial rows, which suits most tests.
  if (typeof node === 'string' || getItemCount) {
    return [];
  }
  const descendants = node.children.flatMap(listUnmeasuredViews);
  return onLayout && !measuredViews.has(node) ? [node, ...descendants] : descendants;
};

/** Jest has no layout engine, and a sheet opens only after its views report a size. */
const emitLayouts = () =>
  act(async () => {
    for (const view of listUnmeasuredViews(screen.UNSAFE_root)) {
      measuredViews.add(view);
      view.props.onLayout({ ...LAYOUT_EVENT, persist: () => {} });
    }
  });

/**
 * Completes pending commands, queries and layouts, then runs animations for `animationMs`, by
 * default to their end. `Date.now()` does not change.
 */
export const flushUpdates = async ({ animationMs = SHEET_ANIMATION_MS } = {}) => {
  const now = Date.now();
  await advanceTimers(0);
  await advanceTimers(FRAME_MS);
  await emitLayouts();
  await advanceTimers(animationMs);
  jest.setSystemTime(now);
};
