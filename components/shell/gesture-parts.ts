// Everything that needs gesture-handler, reanimated or svg. Loaded by deferred-parts.ts, never directly.
export { default as Ring } from 'react-native-progress/Circle';
export { Sheet } from '@/components/ui/sheet';
export { SwipeAway } from '@/components/ui/swipe-away';
