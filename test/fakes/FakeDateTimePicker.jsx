import { View } from 'react-native';

/** Stands in for the system picker. Tests answer it with a "confirm" or a "cancel" event. */
const FakeDateTimePicker = ({ title, onConfirm, onCancel }) => (
  <View aria-label={`${title} picker`} onConfirm={onConfirm} onCancel={onCancel} />
);

export default FakeDateTimePicker;
