import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '../tokens/primitives';
import { Card } from './Card';
import { Divider } from './Divider';
import { SectionTitle } from './SectionTitle';
import { Text } from './Text';

interface ListGroupProps {
  title?: string;
  /** A note under the card. */
  footer?: string;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** A card with a divider between its direct children. */
export function ListGroup({ title, footer, children, style }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);

  return (
    <View style={[styles.group, style]}>
      {title !== undefined && <SectionTitle>{title}</SectionTitle>}
      <Card padded={false}>
        {rows.map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
      {footer !== undefined && (
        <Text variant="caption" color="textSecondary" style={styles.footer}>
          {footer}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing[2] },
  footer: { paddingHorizontal: spacing[1] },
});
