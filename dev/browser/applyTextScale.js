import { Dimensions } from 'react-native';
import { typography } from '../../config/theme';

// A browser has no system text size, so ?textScale=2 simulates 200%. Style sheets read the
// typography when their modules load, so the entry imports this module before the app.
const textScale = Number(new URLSearchParams(window.location.search).get('textScale') ?? 1);

Dimensions.get('window').fontScale = textScale;

for (const textStyle of Object.values(typography)) {
  textStyle.fontSize *= textScale;
  textStyle.lineHeight *= textScale;
}
