import { Children, useImperativeHandle, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';

/** The part of react-native-pager-view that the app uses, on a paging ScrollView. */
export function ScrollPagerView({
  ref,
  initialPage = 0,
  orientation,
  onPageSelected,
  style,
  children,
}) {
  const scrollRef = useRef(null);
  const pageIndexRef = useRef(initialPage);
  const [size, setSize] = useState(null);
  const isHorizontal = orientation !== 'vertical';
  const axis = isHorizontal ? 'x' : 'y';
  const pageLength = size?.[isHorizontal ? 'width' : 'height'] ?? 0;

  const setPage = (index) =>
    scrollRef.current.scrollTo({ [axis]: index * pageLength, animated: false });
  useImperativeHandle(ref, () => ({ setPage, setPageWithoutAnimation: setPage }));

  function handleScroll({ nativeEvent }) {
    const position = Math.round(nativeEvent.contentOffset[axis] / pageLength);
    if (position === pageIndexRef.current) return;
    pageIndexRef.current = position;
    onPageSelected?.({ nativeEvent: { position } });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal={isHorizontal}
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      showsVerticalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={handleScroll}
      onContentSizeChange={() => setPage(pageIndexRef.current)}
      onLayout={({ nativeEvent: { layout } }) =>
        setSize({ width: layout.width, height: layout.height })
      }
      style={style}
    >
      {Children.map(children, (page) => (
        <View style={size}>{page}</View>
      ))}
    </ScrollView>
  );
}
