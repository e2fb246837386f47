import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import type { CategoryRead } from '../../api/generated/endpoints';
import { CategoryChips, FavouritesChip } from '../../components/competitor';
import { ChipRow } from '../../components/ui';
import type { VehicleFilter } from './vehicles';

interface MapFiltersProps {
  categories: CategoryRead[];
  vehicleCount: number;
  filter: VehicleFilter;
  onChange: (filter: VehicleFilter) => void;
}

export const MapFilters = memo(function MapFilters(props: MapFiltersProps) {
  const { categories, vehicleCount, filter, onChange } = props;
  const { t } = useTranslation('map');
  return (
    <ChipRow>
      <FavouritesChip
        isFloating
        selected={filter.isFavouritesOnly}
        onPress={() => onChange({ ...filter, isFavouritesOnly: !filter.isFavouritesOnly })}
      />
      <CategoryChips
        isFloating
        categories={categories}
        allLabel={t('allCategories', { vehicleCount })}
        selectedId={filter.categoryId}
        onSelect={(categoryId) => onChange({ ...filter, categoryId })}
      />
    </ChipRow>
  );
});
