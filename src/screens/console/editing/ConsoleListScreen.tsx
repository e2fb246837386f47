import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Header, Screen } from '../../../components/layout';
import { Button, type Action } from '../../../components/ui';

import { useConsoleEvent } from '../useConsoleEvent';

interface ConsoleListScreenProps {
  eventId: string;
  title: string;
  addAction: Action;
  children: ReactNode;
}

/** The frame of a list of an event's items, with the button that adds one. */
export function ConsoleListScreen({ eventId, title, addAction, children }: ConsoleListScreenProps) {
  const { currentData: event } = useConsoleEvent(eventId);
  return (
    <Screen
      header={<Header title={title} subtitle={event?.name} />}
      footer={<Button {...addAction} icon="add" style={styles.addButton} />}
    >
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { flex: 1 } });
