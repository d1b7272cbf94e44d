import { type ReactNode, useLayoutEffect, useRef, useState } from 'react';
import { type NativeScrollEvent, ScrollView, StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/use-layout';

import type { Option } from './option';
import TabStrip from './tab-strip';
import VisibleScope from './visible-scope';

/** How near a page's edge, as a share of its width, a swipe counts as at rest. */
const AT_REST = 0.004;

/** Pages under a strip of tabs, changed by a press or a swipe. Each mounts on its first visit and stays. */
export default function PageTabs<V extends string>({
  label,
  tabs,
  value,
  onChange,
  renderPage,
}: {
  /** The accessible name of the strip. */
  label: string;
  tabs: readonly Option<V>[];
  value: V;
  onChange: (value: NoInfer<V>) => void;
  renderPage: (value: NoInfer<V>) => ReactNode;
}): ReactNode {
  const pager = useRef<ScrollView>(null);
  const { screenWidth } = useLayout();
  const [width, setWidth] = useState(screenWidth);
  const [arriving, setArriving] = useState<V>();
  const [visited, setVisited] = useState<readonly V[]>([value]);
  const index = tabs.findIndex((tab) => tab.value === value);

  if (!visited.includes(value)) setVisited([...visited, value]);

  const offset = index * width;
  useLayoutEffect(() => pager.current?.scrollTo({ x: offset, animated: false }), [offset]);

  function follow({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): void {
    // While the window changes size, the pages and their frame disagree and the offset means nothing.
    if (Math.abs(contentSize.width / tabs.length - layoutMeasurement.width) > 1) return;
    const position = contentOffset.x / layoutMeasurement.width;
    const nearest = Math.round(position);
    if (Math.abs(position - nearest) > AT_REST) {
      setArriving(tabs[position > index ? Math.ceil(position) : Math.floor(position)]?.value);
      return;
    }
    if (nearest === index) setArriving(undefined);
    else if (tabs[nearest]) onChange(tabs[nearest].value);
  }

  return (
    <View style={styles.fill} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
      <TabStrip label={label} tabs={tabs} value={value} onChange={onChange} width={width} />
      <ScrollView
        ref={pager}
        horizontal
        pagingEnabled
        tabIndex={0}
        bounces={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        scrollEventThrottle={16}
        onScroll={({ nativeEvent }) => follow(nativeEvent)}
        onContentSizeChange={() => pager.current?.scrollTo({ x: offset, animated: false })}
        contentContainerStyle={styles.tall}
      >
        {tabs.map((tab) => {
          const visible = tab.value === value || tab.value === arriving;
          return (
            <View key={tab.value} style={[styles.tall, { width }]}>
              {(visible || visited.includes(tab.value)) && (
                <VisibleScope visible={visible}>
                  <View role="tabpanel" aria-label={tab.label} style={styles.fill}>
                    {renderPage(tab.value)}
                  </View>
                </VisibleScope>
              )}
            </View>
          );
        })}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, tall: { height: '100%' } });
