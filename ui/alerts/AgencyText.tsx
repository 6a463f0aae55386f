import { View } from 'react-native';
import { paragraphsOf } from '@/core/alerts/text';
import { Card, CardLabel } from '@/ui/primitives/Card';
import type { IconShape } from '@/ui/primitives/Icon';
import { Text } from '@/ui/primitives/Text';

interface Props {
  title: string;
  icon: IconShape;
  text: string | null;
  strong?: boolean;
}

/** A card of the agency's own words, in full. */
export function AgencyText({ title, icon, text, strong }: Props) {
  const paragraphs = paragraphsOf(text ?? '');
  if (paragraphs.length === 0) return null;
  return (
    <Card>
      <CardLabel title={title} icon={icon} />
      {paragraphs.map((paragraph, index) => (
        <View key={index}>
          {paragraph.label ? (
            <Text weight="bold" tone="heading">
              {paragraph.label}
            </Text>
          ) : null}
          <Text selectable weight={strong && index === 0 ? 'semibold' : undefined}>
            {paragraph.text}
          </Text>
        </View>
      ))}
    </Card>
  );
}
