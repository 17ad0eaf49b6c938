import { NavigationContainerRefContext } from '@react-navigation/native';
import { createContext, useContext, useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';

const OverlayCountContext = createContext(0);
const SetOverlayCountContext = createContext(null);

/** Counts the open sheets and dialogs, which are drawn outside the navigator. */
export function OverlayProvider({ children }) {
  const [overlayCount, setOverlayCount] = useState(0);

  return (
    <SetOverlayCountContext value={setOverlayCount}>
      <OverlayCountContext value={overlayCount}>{children}</OverlayCountContext>
    </SetOverlayCountContext>
  );
}

export function useIsOverlayOpen() {
  return useContext(OverlayCountContext) > 0;
}

/** Hides `children` from screen readers while an overlay is open. Android ignores `aria-modal`. */
export function OverlayBackground({ children }) {
  const isHidden = useIsOverlayOpen();

  return (
    <View
      // Otherwise this view would be flattened, and each change would reparent the native screens.
      collapsable={false}
      accessibilityElementsHidden={isHidden}
      importantForAccessibility={isHidden ? 'no-hide-descendants' : 'auto'}
      style={styles.background}
    >
      {children}
    </View>
  );
}

/**
 * Registers an overlay while `isOpen`, and calls `onClose` if the route behind it changes, as it
 * does after a tap on a push or at the end of the session.
 */
export function useOverlay(isOpen, onClose) {
  const navigationContainer = useContext(NavigationContainerRefContext);
  const setOverlayCount = useContext(SetOverlayCountContext);
  const closeOverlay = useEffectEvent(() => onClose());

  useEffect(() => {
    if (!isOpen) {
      return undefined;
    }
    const getRouteKey = () => navigationContainer.getCurrentRoute()?.key;
    // Undefined if the overlay is open before the navigator has mounted.
    let routeKey = getRouteKey();
    const removeListener = navigationContainer.addListener('state', () => {
      routeKey ??= getRouteKey();
      if (getRouteKey() !== routeKey) {
        closeOverlay();
      }
    });
    setOverlayCount((count) => count + 1);

    return () => {
      removeListener();
      setOverlayCount((count) => count - 1);
    };
  }, [isOpen, navigationContainer, setOverlayCount]);
}

const styles = StyleSheet.create({
  background: { flex: 1 },
});
