import { Children, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../layout/Card';
import { Section, type SectionProps } from '../layout/Section';

/** A bold title over a card of divided rows. */
export function MenuGroup({ children, ...section }: SectionProps): ReactNode {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Section {...section}>
      <Card className="px-4">
        {rows.map((row, index) => (
          <View key={row.key} className={`border-line ${index > 0 ? 'border-t' : ''}`}>
            {row}
          </View>
        ))}
      </Card>
    </Section>
  );
}
