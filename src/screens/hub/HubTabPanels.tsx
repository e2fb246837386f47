import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { IsPanelVisibleContext } from '../../api/refetchWhenVisible';
import { createStyles } from '../../theme';
import { hubTabs } from './hubTabs';
import type { HubTabKey, HubTabProps } from './types';

interface HubTabPanelsProps extends Omit<HubTabProps, 'isActive'> {
  activeKey: HubTabKey;
}

/** Mounts each tab on its first visit and keeps it, with its filters and scroll position. */
export function HubTabPanels({ activeKey, ...tabProps }: HubTabPanelsProps) {
  const styles = useStyles();
  const [visitedKeys, setVisitedKeys] = useState([activeKey]);
  if (!visitedKeys.includes(activeKey)) setVisitedKeys([...visitedKeys, activeKey]);

  return (
    <View style={styles.panels}>
      {hubTabs
        .filter(({ key }) => visitedKeys.includes(key))
        .map(({ key, Component }) => (
          <View
            key={key}
            collapsable={false}
            aria-hidden={key !== activeKey}
            style={[StyleSheet.absoluteFill, key === activeKey ? styles.active : styles.hidden]}
          >
            <IsPanelVisibleContext value={key === activeKey}>
              <Component {...tabProps} isActive={key === activeKey} />
            </IsPanelVisibleContext>
          </View>
        ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  panels: { flex: 1 },
  active: { zIndex: 1, backgroundColor: colors.background },
  // `display: 'none'` would destroy the native views, and the map's camera with them.
  hidden: { zIndex: 0, opacity: 0, pointerEvents: 'none' },
}));
