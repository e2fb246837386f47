import { StyleSheet } from 'react-native';

import { useListScheduleItemsQuery } from '../../../api/generated/endpoints';
import { ListGroup, ListRow, Text } from '../../../components/ui';
import { useFormatters } from '../../../hooks/useFormatters';
import type { RootScreenProps } from '../../../navigation/types';
import { dropSeconds } from '../../../utils/format';
import { ItemListScreen } from '../editing/ItemListScreen';

export function ConsoleScheduleScreen({ route, navigation }: RootScreenProps<'ConsoleSchedule'>) {
  const format = useFormatters();
  const { eventId } = route.params;
  const query = useListScheduleItemsQuery({ eventId });

  return (
    <ItemListScreen
      section="schedule"
      icon="calendar-outline"
      eventId={eventId}
      query={query}
      isEmpty={(items) => items.length === 0}
      onAdd={() => navigation.navigate('ScheduleItemEditor', { eventId })}
    >
      {(items) =>
        [...new Set(items.map(({ day }) => day))].map((day) => (
          <ListGroup key={day} title={format.date(day, 'weekday')}>
            {items
              .filter((item) => item.day === day)
              .map(({ id, startTime, title, location }) => (
                <ListRow
                  key={id}
                  leading={
                    <Text variant="bodyBold" color="accent" style={styles.time}>
                      {dropSeconds(startTime)}
                    </Text>
                  }
                  title={title}
                  subtitle={location}
                  onPress={() => navigation.navigate('ScheduleItemEditor', { eventId, itemId: id })}
                />
              ))}
          </ListGroup>
        ))
      }
    </ItemListScreen>
  );
}

const styles = StyleSheet.create({ time: { minWidth: 44 } });
