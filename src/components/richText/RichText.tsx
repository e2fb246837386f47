import { RenderHTML, type MixedStyleDeclaration } from '@native-html/render';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useOpenLink } from '../../hooks/useOpenLink';
import { fonts, MAX_FONT_SCALE, spacing, textVariants, useTheme, type Colors } from '../../theme';

const FONT_FAMILIES = Object.values(fonts);
const TEXT_PROPS = { maxFontSizeMultiplier: MAX_FONT_SCALE };

/** Weight and slant come from the font family, so the renderer's own defaults are reset. */
function createHeadingStyle(variant: 'title' | 'heading' | 'subheading'): MixedStyleDeclaration {
  const { fontFamily, fontSize, lineHeight } = textVariants[variant];
  const margins = { marginTop: spacing.md, marginBottom: spacing.sm };
  return { fontFamily, fontSize, lineHeight, fontWeight: 'normal', ...margins };
}

function createHtmlStyles(colors: Colors) {
  const { fontFamily, fontSize } = textVariants.bodyLarge;
  const block = { marginTop: 0, marginBottom: spacing.md };
  const list = { ...block, paddingLeft: spacing.xxl };
  const bold = { fontFamily: fonts.bold, fontWeight: 'normal' } as const;
  const italic = { fontFamily: fonts.italic, fontStyle: 'normal' } as const;
  const baseStyle: MixedStyleDeclaration = {
    fontFamily,
    fontSize,
    lineHeight: 26,
    color: colors.text,
    // Cancels the last block's bottom margin.
    marginBottom: -spacing.md,
  };
  const tagsStyles: Record<string, MixedStyleDeclaration> = {
    p: block,
    ul: list,
    ol: list,
    li: { paddingLeft: spacing.xs },
    h1: createHeadingStyle('title'),
    h2: createHeadingStyle('heading'),
    h3: createHeadingStyle('subheading'),
    h4: createHeadingStyle('subheading'),
    strong: bold,
    b: bold,
    em: italic,
    i: italic,
    a: { color: colors.accent, textDecorationColor: colors.accent },
    hr: { ...block, backgroundColor: colors.border },
    blockquote: {
      ...block,
      ...italic,
      marginHorizontal: 0,
      paddingTop: spacing.md,
      paddingHorizontal: spacing.lg,
      borderLeftWidth: 3,
      borderLeftColor: colors.action,
      backgroundColor: colors.surface,
    },
  };
  return { baseStyle, tagsStyles };
}

/** Renders the server's sanitized HTML as native text. */
export function RichText({ html }: { html: string }) {
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const openLink = useOpenLink();
  // The renderer rebuilds its engine whenever one of these objects changes identity.
  const styles = useMemo(() => createHtmlStyles(colors), [colors]);
  const source = useMemo(() => ({ html }), [html]);
  const renderersProps = useMemo(
    () => ({ a: { onPress: (_: unknown, url: string) => openLink(url) } }),
    [openLink],
  );
  return (
    <RenderHTML
      {...styles}
      source={source}
      contentWidth={width}
      systemFonts={FONT_FAMILIES}
      defaultTextProps={TEXT_PROPS}
      renderersProps={renderersProps}
    />
  );
}
