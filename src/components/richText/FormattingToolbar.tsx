import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextStyle } from 'react-native';

import { Icon, Text, Touchable, type IconName } from '../ui';
import { createStyles, fonts, MIN_TOUCH_SIZE } from '../../theme';
import {
  insertLink,
  toggleBlockFormat,
  toggleInlineFormat,
  type EditorState,
} from '../../utils/richText/formatting';

import { LinkDialog } from './LinkDialog';

interface FormattingToolbarProps {
  /** Applies `edit` to the editor's current text and selection. */
  onEdit: (edit: (state: EditorState) => EditorState) => void;
}

const INLINE_FORMATS = ['bold', 'italic'] as const;
const BLOCK_FORMATS = ['heading', 'bulletList', 'numberedList', 'quote'] as const;

/** Ionicons has no bold, italic or numbered-list icon, so those buttons show a letter. */
const SYMBOLS = {
  bold: { letter: 'B', fontFamily: fonts.extrabold },
  italic: { letter: 'I', fontFamily: fonts.italic },
  heading: { letter: 'H', fontFamily: fonts.semibold },
  bulletList: { icon: 'list' },
  numberedList: { letter: '1.', fontFamily: fonts.semibold },
  quote: { icon: 'chatbox-outline' },
  link: { icon: 'link' },
} satisfies Record<string, { icon: IconName } | ({ letter: string } & TextStyle)>;

function FormatButton({ format, onPress }: { format: keyof typeof SYMBOLS; onPress: () => void }) {
  const { t } = useTranslation('content');
  const styles = useStyles();
  const symbol = SYMBOLS[format];
  return (
    <Touchable
      haptic="selection"
      accessibilityLabel={t(`richText.formats.${format}`)}
      onPress={onPress}
      style={styles.button}
    >
      {'icon' in symbol ? (
        <Icon name={symbol.icon} />
      ) : (
        <Text variant="heading" style={{ fontFamily: symbol.fontFamily }}>
          {symbol.letter}
        </Text>
      )}
    </Touchable>
  );
}

export function FormattingToolbar({ onEdit }: FormattingToolbarProps) {
  const styles = useStyles();
  const [isLinkDialogOpen, setIsLinkDialogOpen] = useState(false);
  return (
    <View style={styles.toolbar}>
      {INLINE_FORMATS.map((format) => (
        <FormatButton
          key={format}
          format={format}
          onPress={() => onEdit((state) => toggleInlineFormat(state, format))}
        />
      ))}
      <FormatButton format="link" onPress={() => setIsLinkDialogOpen(true)} />
      {BLOCK_FORMATS.map((format) => (
        <FormatButton
          key={format}
          format={format}
          onPress={() => onEdit((state) => toggleBlockFormat(state, format))}
        />
      ))}
      {isLinkDialogOpen && (
        <LinkDialog
          onSubmit={(url) => onEdit((state) => insertLink(state, url))}
          onClose={() => setIsLinkDialogOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  button: {
    // Seven buttons need 3 points less each on a 320-point phone.
    flexShrink: 1,
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
