import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card, Text } from '../../components';
import { layout, type Tone } from '../../theme';
import { formatDateTime } from '../../utils';

interface MessageCardProps {
  avatar: ReactNode;
  author: string;
  sentAt: string | null;
  text: string;
  tone?: Tone;
}

export function MessageCard({ avatar, author, sentAt, text, tone }: MessageCardProps) {
  return (
    <Card tone={tone} style={layout.stack}>
      <View style={layout.row}>
        {avatar}
        <View style={layout.fill}>
          <Text variant="label">{author}</Text>
          {sentAt ? (
            <Text variant="caption" color="textSecondary">
              {formatDateTime(sentAt)}
            </Text>
          ) : null}
        </View>
      </View>
      <Text color="textBody" selectable>
        {text}
      </Text>
    </Card>
  );
}
