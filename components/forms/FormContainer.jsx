import { t } from '@lingui/core/macro';
import { useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { spacing } from '../../config/theme';
import { FormContainerContext } from '../../context/FormContainerContext';
import EmptyState from '../states/EmptyState';
import RenderErrorBoundary from '../states/RenderErrorBoundary';

const renderFailure = (onRetry) => (
  <EmptyState
    isError
    title={t`Something went wrong`}
    message={t`What you entered is still here.`}
    action={{ title: t`Try again`, onPress: onRetry }}
  />
);

/**
 * Scrolls the fields of a form. A sheet passes the scroll view and text input of its library.
 * @param {Component} [ScrollComponent]
 * @param {Component} [InputComponent]
 */
const FormContainer = ({ ScrollComponent = ScrollView, InputComponent = TextInput, children }) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const focusedViewRef = useRef(null);

  const scrollToOffset = (y) => scrollRef.current?.scrollTo({ y: Math.max(0, y) });

  const container = {
    InputComponent,
    scrollToView: (view) =>
      view.measureLayout(contentRef.current, (x, y) => scrollToOffset(y - spacing.lg)),
    setFocusedView: (view) => {
      focusedViewRef.current = view;
    },
  };

  // The keyboard shrinks the viewport, and iOS does not scroll to keep the focused field in it.
  const revealFocusedView = ({ nativeEvent: { layout: viewport } }) =>
    focusedViewRef.current?.measureLayout(contentRef.current, (x, y, width, height) =>
      scrollToOffset(Math.min(y, y + height + spacing.sm - viewport.height)),
    );

  return (
    <ScrollComponent
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedView}
    >
      <View ref={contentRef} collapsable={false}>
        {/* The form state is above this boundary, so a render error loses no input. */}
        <RenderErrorBoundary renderFallback={renderFailure}>
          <FormContainerContext value={container}>{children}</FormContainerContext>
        </RenderErrorBoundary>
      </View>
    </ScrollComponent>
  );
};

export default FormContainer;
