import { useMemo } from 'react';
import { View } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { createStyles, fonts, spacing, type TextVariant } from '../../theme';
import {
  parseRichText,
  type RichTextBlock,
  type TextSpan,
} from '../../utils/richText/parseRichText';
import { Divider, Text } from '../ui';

const HEADING_VARIANTS: Record<number, TextVariant> = { 1: 'title', 2: 'heading' };

interface SpansProps {
  spans: TextSpan[];
  variant: TextVariant;
}

function Spans({ spans, variant }: SpansProps) {
  const styles = useStyles();
  const openLink = useOpenLink();

  return spans.map(({ text, isBold, isItalic, url }, index) => {
    if (!isBold && !isItalic && !url) return text;
    return (
      <Text
        key={index}
        variant={variant}
        color={url ? 'accent' : 'text'}
        accessibilityRole={url ? 'link' : undefined}
        onPress={url ? () => openLink(url) : undefined}
        style={[
          variant === 'bodyLarge' && styles.paragraph,
          isItalic && styles.italic,
          isBold && styles.bold,
          url !== undefined && styles.link,
        ]}
      >
        {text}
      </Text>
    );
  });
}

function Block({ block }: { block: RichTextBlock }) {
  const styles = useStyles();

  switch (block.kind) {
    case 'paragraph':
      return (
        <Text variant="bodyLarge" style={styles.paragraph}>
          <Spans spans={block.spans} variant="bodyLarge" />
        </Text>
      );
    case 'heading': {
      const variant = HEADING_VARIANTS[block.level] ?? 'subheading';
      return (
        <Text variant={variant} accessibilityRole="header" style={styles.heading}>
          <Spans spans={block.spans} variant={variant} />
        </Text>
      );
    }
    case 'list':
      return (
        <View style={styles.list}>
          {block.items.map(({ marker, blocks }, index) => (
            <View key={index} style={styles.item}>
              <Text variant="bodyLarge" align="right" style={[styles.paragraph, styles.marker]}>
                {marker}
              </Text>
              <View style={[styles.list, styles.itemContent]}>
                <Blocks blocks={blocks} />
              </View>
            </View>
          ))}
        </View>
      );
    case 'quote':
      return (
        <View style={[styles.blocks, styles.quote]}>
          <Blocks blocks={block.blocks} />
        </View>
      );
    case 'rule':
      return <Divider />;
  }
}

function Blocks({ blocks }: { blocks: RichTextBlock[] }) {
  return blocks.map((block, index) => <Block key={index} block={block} />);
}

/** Renders the server's sanitized HTML as native text. */
export function RichText({ html }: { html: string }) {
  const styles = useStyles();
  const blocks = useMemo(() => parseRichText(html), [html]);

  return (
    <View style={styles.blocks}>
      <Blocks blocks={blocks} />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  blocks: { gap: spacing.md },
  paragraph: { lineHeight: 26 },
  heading: { marginTop: spacing.sm },
  bold: { fontFamily: fonts.bold },
  italic: { fontFamily: fonts.italic },
  link: { textDecorationLine: 'underline' },
  list: { gap: spacing.xs },
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { minWidth: spacing.xl },
  itemContent: { flex: 1 },
  quote: {
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 3,
    borderLeftColor: colors.action,
    backgroundColor: colors.surface,
  },
}));
