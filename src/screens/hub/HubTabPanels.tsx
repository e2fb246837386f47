import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { hubTabs } from './hubTabs';
import type { HubTabKey, HubTabProps } from './types';

interface HubTabPanelsProps extends Omit<HubTabProps, 'isActive'> {
  activeKey: HubTabKey;
}

/** Mounts each tab on its first visit and keeps it, with its filters and scroll position. */
export function HubTabPanels({ activeKey, ...tabProps }: HubTabPanelsProps) {
  const [visitedKeys, setVisitedKeys] = useState([activeKey]);
  if (!visitedKeys.includes(activeKey)) setVisitedKeys([...visitedKeys, activeKey]);

  return (
    <View style={styles.panels}>
      {hubTabs
        .filter(({ key }) => visitedKeys.includes(key))
        .map(({ key, Component }) => (
          <View key={key} style={key === activeKey ? styles.panels : styles.hidden}>
            <Component {...tabProps} isActive={key === activeKey} />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { flex: 1 },
  hidden: { display: 'none' },
});
