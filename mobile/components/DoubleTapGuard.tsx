import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

const DOUBLE_TAP_TIMEOUT_MS = 400;

/** Covers its parent briefly after mounting, so that a double tap cannot press a control that just appeared. */
export function DoubleTapGuard(): ReactNode {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setIsActive(false), DOUBLE_TAP_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isActive) return null;
  return <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} />;
}
