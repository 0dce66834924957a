import { Row } from './Row';

/** An editor's row: its value in the accent color, or a muted "None" when value is empty. */
export function ValueRow({ value, ...props }) {
  return <Row value={value || 'None'} valueColor={value ? 'accent' : 'textMuted'} {...props} />;
}
