import { Text, View } from 'react-native';

import { ArabicText } from '@/components/ui/ArabicText';
import { Card } from '@/components/ui/Card';
import { Txt } from '@/components/ui/Txt';
import type { Block, Span } from '@/src/core/domain/learn/article';

type PropsOf<Kind> = Omit<Extract<Block, { kind: Kind }>, 'kind'>;

const SPAN_CLASSES = { strong: 'font-bold', em: 'italic' };

function Prose({ spans, className = '' }: { spans: Span[]; className?: string }) {
  return (
    <Txt selectable className={`leading-7 ${className}`}>
      {spans.map(({ text, style }, index) =>
        style ? (
          <Text key={index} className={SPAN_CLASSES[style]}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Txt>
  );
}

function ItemList({ ordered, items }: PropsOf<'list'>) {
  return (
    <View role="list" className="gap-2">
      {items.map((spans, index) => (
        <View key={index} role="listitem" className="flex-row gap-2">
          <Txt
            aria-hidden={!ordered}
            variant="strong"
            tone="accent"
            figures
            className="min-w-4 leading-7"
          >
            {ordered ? `${index + 1}.` : '•'}
          </Txt>
          <Prose spans={spans} className="flex-1" />
        </View>
      ))}
    </View>
  );
}

function Quotation({ lines, source }: PropsOf<'quote'>) {
  return (
    <Card>
      {lines.map(({ arabic, reading, meaning }, index) => (
        <View key={index} className="gap-2">
          <ArabicText size={24}>{arabic}</ArabicText>
          {reading ? (
            <Txt tone="accent" className="italic">
              {reading}
            </Txt>
          ) : null}
          <Txt selectable>{meaning}</Txt>
        </View>
      ))}
      <Txt variant="small" tone="muted">
        {source}
      </Txt>
    </Card>
  );
}

export function ArticleBlock({ block }: { block: Block }) {
  switch (block.kind) {
    case 'lead':
      return (
        <View className="rounded-lg bg-wash p-4">
          <Prose spans={block.spans} />
        </View>
      );
    case 'heading':
      return (
        <Txt role="heading" aria-level={2} variant="heading" className="-mb-1 pt-3">
          {block.text}
        </Txt>
      );
    case 'paragraph':
      return <Prose spans={block.spans} />;
    case 'list':
      return <ItemList {...block} />;
    case 'quote':
      return <Quotation {...block} />;
  }
}
