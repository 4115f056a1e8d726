/** Scrolls the builder's list: to what she has just added, and under an item that she drags to its edge. */
import clamp from 'lodash-es/clamp';
import { createRef, type RefObject, useEffect, useState } from 'react';
import type { ScrollView, ScrollViewProps } from 'react-native';

import { edgeScrollSpeed } from '../../services/builder/order';

interface Finger {
  absoluteY: number;
  translationY: number;
}

/** An offset is how far the item has moved along the list: by her finger, and by scrolling. */
export interface DragScroll {
  begin(finger: Finger, onOffset: (offset: number) => void): void;
  follow(finger: Finger): void;
  /** Returns the last offset. */
  end(finger: Finger): number;
}

interface ListScroll {
  scrollRef: RefObject<ScrollView | null>;
  scrollProps: ScrollViewProps;
  dragScroll: DragScroll;
  /** The list will be at its end when it is next shown. */
  openAtEnd(): void;
  stop(): void;
}

function createListScroll(): ListScroll {
  const scrollRef = createRef<ScrollView>();
  let scrollY = 0;
  let contentHeight = 0;
  let opensAtEnd = false;
  let drag: {
    finger: Finger;
    startY: number;
    onOffset: (offset: number) => void;
  } | null = null;

  const offsetOf = ({ translationY }: Finger): number =>
    translationY + scrollY - (drag?.startY ?? scrollY);

  function scrollEachFrame(top: number, height: number, lastTime?: number): void {
    const begun = drag;
    requestAnimationFrame((time) => {
      if (!drag || drag !== begun) {
        return;
      }
      const speed = edgeScrollSpeed(drag.finger.absoluteY, top, top + height);
      // An item that she picks up near an edge scrolls only once she moves it that way.
      if (
        speed * drag.finger.translationY > 0 ||
        (speed !== 0 && scrollY !== drag.startY)
      ) {
        const step = (speed * (time - (lastTime ?? time))) / 1000;
        scrollY = clamp(scrollY + step, 0, Math.max(0, contentHeight - height));
        scrollRef.current?.scrollTo({ y: scrollY, animated: false });
        drag.onOffset(offsetOf(drag.finger));
      }
      scrollEachFrame(top, height, time);
    });
  }

  return {
    scrollRef,
    scrollProps: {
      scrollEventThrottle: 16,
      onScroll({ nativeEvent }) {
        // During a drag these events are late reports of our own scrolling.
        if (!drag) {
          scrollY = nativeEvent.contentOffset.y;
        }
      },
      onContentSizeChange(_width, height) {
        contentHeight = height;
        if (opensAtEnd) {
          opensAtEnd = false;
          scrollRef.current?.scrollToEnd({ animated: false });
        }
      },
    },
    dragScroll: {
      begin(finger, onOffset) {
        drag = { finger, onOffset, startY: scrollY };
        scrollRef.current
          ?.getNativeScrollRef()
          ?.measureInWindow((_left, top, _width, height) => scrollEachFrame(top, height));
      },
      follow(finger) {
        if (drag) {
          drag.finger = finger;
          drag.onOffset(offsetOf(finger));
        }
      },
      end(finger) {
        const offset = offsetOf(finger);
        drag = null;
        return offset;
      },
    },
    openAtEnd() {
      scrollY = 0;
      opensAtEnd = true;
    },
    stop() {
      drag = null;
    },
  };
}

export function useListScroll(): Omit<ListScroll, 'stop'> {
  const [list] = useState(createListScroll);
  useEffect(() => list.stop, [list]);
  return list;
}
