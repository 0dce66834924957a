import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../hooks/createStyleHook';
import { Card } from './Card';

/** A card of rows with a divider between each pair. */
export function RowGroup({ children, style }) {
  const styles = useStyles();
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  group: { padding: 0 },
  divider: { height: 1, marginLeft: 48, backgroundColor: colors.divider },
}));
