import { useTranslation } from 'react-i18next';

import { favouriteToggled } from '../../store/favouritesSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { IconButton, type IconButtonVariant } from '../ui';

interface FavouriteButtonProps {
  competitorId: string;
  name: string;
  variant?: IconButtonVariant;
}

export function FavouriteButton({ competitorId, name, variant = 'plain' }: FavouriteButtonProps) {
  const { t } = useTranslation('events');
  const dispatch = useAppDispatch();
  const isFavourite = useAppSelector((state) =>
    state.favourites.competitorIds.includes(competitorId),
  );
  const outlineColor = variant === 'plain' ? 'textSecondary' : undefined;
  return (
    <IconButton
      icon={isFavourite ? 'star' : 'star-outline'}
      color={isFavourite ? 'favourite' : outlineColor}
      variant={variant}
      label={t(isFavourite ? 'favourites.remove' : 'favourites.add', { name })}
      onPress={() => dispatch(favouriteToggled(competitorId))}
    />
  );
}
