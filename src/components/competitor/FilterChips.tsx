import { useTranslation } from 'react-i18next';

import { Chip } from '../ui';

interface FavouritesChipProps {
  selected: boolean;
  onPress: () => void;
  isFloating?: boolean;
}

export function FavouritesChip(props: FavouritesChipProps) {
  const { t } = useTranslation('events');
  return (
    <Chip
      {...props}
      label={t('favourites.filter')}
      icon={props.selected ? 'star' : 'star-outline'}
      isLabelHidden
    />
  );
}

interface CategoryChipsProps {
  categories: readonly { id: string; name: string; colour: string }[];
  /** Null selects every category. */
  selectedId: string | null | undefined;
  onSelect: (categoryId: string | null) => void;
  allLabel?: string;
  isFloating?: boolean;
}

/** The chips of a category filter, to be placed in a `ChipRow`. */
export function CategoryChips({
  categories,
  selectedId,
  onSelect,
  allLabel,
  isFloating,
}: CategoryChipsProps) {
  const { t } = useTranslation('events');
  return (
    <>
      <Chip
        label={allLabel ?? t('competitors.allCategories')}
        selected={!selectedId}
        isFloating={isFloating}
        onPress={() => onSelect(null)}
      />
      {categories.map((category) => (
        <Chip
          key={category.id}
          label={category.name}
          dotColor={category.colour}
          selected={category.id === selectedId}
          isFloating={isFloating}
          onPress={() => onSelect(category.id)}
        />
      ))}
    </>
  );
}
