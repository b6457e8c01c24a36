import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { tapControl } from '../helpers/interactions';
import { renderWithActiveSession } from '../helpers/renderApp';

/** Focuses an input. Jest has no layout engine, so the test states where its field lies. */
const focusField = (label, { y, height }) => {
  View.prototype.measureLayout.mockImplementation((_content, onMeasure) =>
    onMeasure(0, y, 390, height),
  );
  fireEvent(screen.getByLabelText(label), 'focus', { nativeEvent: { target: 1 } });
};

const blurField = (label) =>
  fireEvent(screen.getByLabelText(label), 'blur', { nativeEvent: { target: 1 } });

const findScrollView = (node) =>
  node.type === 'RCTScrollView' ? node : findScrollView(node.parent);

/** Resizes the scroll view around an input, as the keyboard does. */
const resizeViewport = (label, height) =>
  fireEvent(findScrollView(screen.getByLabelText(label)), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  });

describe.each([
  ['a screen', 'Edit session', 'Name'],
  ['a sheet', 'Log bite on rod 1', 'Comment'],
])('the keyboard shrinking the viewport of %s', (_, opener, label) => {
  beforeEach(async () => {
    await renderWithActiveSession();
    await tapControl(opener);
  });

  it('scrolls the focused field to 8 points above the keyboard when it fits', () => {
    focusField(label, { y: 500, height: 100 });

    resizeViewport(label, 300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 308 });
  });

  it('scrolls to the top of the focused field when it is taller than the viewport', () => {
    focusField(label, { y: 500, height: 400 });

    resizeViewport(label, 300);

    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 500 });
  });

  it('does not scroll when the field has lost the focus', () => {
    focusField(label, { y: 500, height: 100 });
    blurField(label);

    resizeViewport(label, 300);

    expect(ScrollView.prototype.scrollTo).not.toHaveBeenCalled();
  });
});
