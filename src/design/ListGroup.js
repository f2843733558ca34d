import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './Card.js';
import { Divider } from './Divider.js';

/** A card of rows separated by hairlines. */
export function ListGroup({ children, style, ...props }) {
  return (
    <Card style={[styles.group, style]} {...props}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

/** One row of a ListGroup, for virtualized lists, whose rows have no common parent. */
export function ListGroupItem({ isFirst, isLast, style, ...props }) {
  return (
    <Card
      style={[styles.group, !isFirst && styles.openTop, !isLast && styles.openBottom, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, overflow: 'hidden' },
  openTop: { borderTopLeftRadius: 0, borderTopRightRadius: 0, borderTopWidth: 0 },
  openBottom: { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
});
