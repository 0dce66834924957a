import { Row } from '../../components/Row';

/** A Row with an accent icon and, unless hasChevron is false, a chevron. */
export function SettingsRow(props) {
  return <Row iconColor="accent" hasChevron {...props} />;
}
