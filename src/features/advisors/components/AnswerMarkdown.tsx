import { StyleSheet, Text } from 'react-native';
import Markdown, { type RenderRules } from 'react-native-markdown-display';

import { AppText } from '@/components/ui';
import { colors, fonts, radii, spacing, textVariants } from '@/theme';

import { markdownParser } from '../markdownParser';

// A model's answer must not load or open an address, so images are dropped and links are text.
const RENDER_RULES: RenderRules = {
  image: () => null,
  link: (node, children) => <Text key={node.key}>{children}</Text>,
  blocklink: (node, children) => <Text key={node.key}>{children}</Text>,
  textgroup: (node, children) => (
    <AppText key={node.key} selectable>
      {children}
    </AppText>
  ),
};

export function AnswerMarkdown({ markdown }: { markdown: string }) {
  return (
    <Markdown markdownit={markdownParser} rules={RENDER_RULES} style={styles}>
      {markdown}
    </Markdown>
  );
}

const codeStyle = { backgroundColor: colors.neutralTint, borderWidth: 0, borderRadius: radii.mark };
const listMarkerStyle = {
  minWidth: spacing.lg,
  marginLeft: 0,
  marginRight: spacing.sm,
  color: colors.primary,
  fontFamily: fonts.semiBold,
};

const styles = StyleSheet.create({
  body: { ...textVariants.small, color: colors.text, gap: spacing.sm },
  paragraph: { marginTop: 0, marginBottom: 0 },
  strong: { fontFamily: fonts.semiBold, fontWeight: undefined },
  heading1: textVariants.subheading,
  heading2: textVariants.subheading,
  heading3: textVariants.subheading,
  heading4: textVariants.smallStrong,
  heading5: textVariants.smallStrong,
  heading6: textVariants.smallStrong,
  link: { textDecorationLine: 'none' },
  bullet_list: { gap: spacing.xs },
  ordered_list: { gap: spacing.xs },
  bullet_list_icon: listMarkerStyle,
  ordered_list_icon: listMarkerStyle,
  blockquote: { backgroundColor: colors.page, borderColor: colors.primaryMuted },
  code_inline: { ...codeStyle, padding: 0 },
  code_block: codeStyle,
  fence: codeStyle,
  hr: { backgroundColor: colors.divider },
  table: { borderColor: colors.chipBorder },
  tr: { borderColor: colors.chipBorder },
});
