import { combineQueries } from '../../../api/combineQueries';
import { useListLogisticsOptionsQuery } from '../../../api/generated/endpoints';
import { ListGroup, ListRow } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { ItemListScreen } from '../editing/ItemListScreen';
import { useConsoleEvent } from '../useConsoleEvent';

export function ConsoleLogisticsScreen({ route, navigation }: RootScreenProps<'ConsoleLogistics'>) {
  const format = useFormatters();
  const { eventId } = route.params;
  const eventQuery = useConsoleEvent(eventId);
  const optionsQuery = useListLogisticsOptionsQuery({ eventId });
  const query = combineQueries({ event: eventQuery, options: optionsQuery });

  return (
    <ItemListScreen
      section="logistics"
      icon="cube-outline"
      eventId={eventId}
      query={query}
      isEmpty={({ options }) => options.length === 0}
      onAdd={() => navigation.navigate('LogisticsOptionEditor', { eventId })}
    >
      {({ event, options }) => (
        <ListGroup>
          {options.map(({ id, name, description, price }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={description}
              value={format.price(price, event.currency)}
              onPress={() =>
                navigation.navigate('LogisticsOptionEditor', { eventId, optionId: id })
              }
            />
          ))}
        </ListGroup>
      )}
    </ItemListScreen>
  );
}
