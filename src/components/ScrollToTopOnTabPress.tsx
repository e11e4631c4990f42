import { useScrollToTop } from '@react-navigation/native';

import { useIsTabScreen } from '../hooks/useBottomInset';

interface ScrollToTopProps {
  scrollRef: Parameters<typeof useScrollToTop>[0];
}

function TabPressListener({ scrollRef }: ScrollToTopProps) {
  useScrollToTop(scrollRef);
  return null;
}

/** Does nothing outside a tab's first screen. `useScrollToTop` needs a route, which a list in a sheet lacks. */
export function ScrollToTopOnTabPress(props: ScrollToTopProps) {
  return useIsTabScreen() ? <TabPressListener {...props} /> : null;
}
