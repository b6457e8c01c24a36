import { useMemo, useRef } from 'react';
import { ScrollView, TextInput, View } from 'react-native';
import { spacing } from '../../config/theme';
import { FormContainerContext } from '../../context/FormContainerContext';

/**
 * Scrolls the fields of a form. A sheet passes the scroll view and text input of its library.
 * @param {Component} [ScrollComponent]
 * @param {Component} [InputComponent]
 */
const FormContainer = ({ ScrollComponent = ScrollView, InputComponent = TextInput, children }) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);

  const container = useMemo(
    () => ({
      InputComponent,
      scrollToView: (view) =>
        view.measureLayout(contentRef.current, (x, y) =>
          scrollRef.current?.scrollTo({ y: Math.max(0, y - spacing.lg) }),
        ),
    }),
    [InputComponent],
  );

  return (
    <ScrollComponent ref={scrollRef} keyboardShouldPersistTaps="handled">
      <View ref={contentRef} collapsable={false}>
        <FormContainerContext value={container}>{children}</FormContainerContext>
      </View>
    </ScrollComponent>
  );
};

export default FormContainer;
