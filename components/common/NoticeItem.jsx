import AppButton from './AppButton';
import AppText from './AppText';
import IconTile from './IconTile';
import Row from './Row';
import SplitRow from './SplitRow';

/**
 * Says why content is missing, beside an icon and an optional button.
 * @param {string} icon - An Ionicons name.
 * @param {string} title
 * @param {string} message
 * @param {object} [action] - `AppButton` props.
 */
const NoticeItem = ({ icon, title, message, action, style }) => (
  <Row gap="md" style={style}>
    <IconTile icon={icon} size="small" />
    <SplitRow
      minContentWidth={160}
      trailing={action && <AppButton variant="tonal" size="regular" {...action} />}
    >
      <AppText variant="subheading">{title}</AppText>
      <AppText variant="detail" color="textMuted">
        {message}
      </AppText>
    </SplitRow>
  </Row>
);

export default NoticeItem;
