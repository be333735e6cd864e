import XIcon from "lucide-react-native/icons/x";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSharedValue } from "react-native-reanimated";
import {
  Carousel,
  type CarouselRef,
  Pagination,
} from "react-native-reanimated-carousel";

import { Badge } from "@/components/Badge";
import { Button } from "@/components/Button";
import { HeaderBar } from "@/components/HeaderBar";
import { IconButton } from "@/components/IconButton";
import { Screen } from "@/components/Screen";
import { SPACING } from "@/constants/theme";
import { useCloseScreen } from "@/hooks/useCloseScreen";
import { useFormatter } from "@/hooks/useFormatter";
import { useTheme } from "@/hooks/useTheme";
import { buildSampleHousehold } from "@/screens/tour/sampleHousehold";
import { TOUR_PAGES, TourPage } from "@/screens/tour/TourPage";

/** A swipe starts after this horizontal distance, so that a tall page can still scroll. */
const SWIPE_THRESHOLD = 12;
const DOT = { width: 10, height: 10, borderRadius: 5 };

export function TourScreen(): ReactNode {
  const { t } = useTranslation("tour");
  const { colors } = useTheme();
  const { timeZone } = useFormatter();
  const { width } = useWindowDimensions();
  const closeScreen = useCloseScreen();
  const carousel = useRef<CarouselRef>(null);
  const progress = useSharedValue(0);
  const [pageIndex, setPageIndex] = useState(0);
  const [now] = useState(Date.now);
  const household = buildSampleHousehold(t, now, timeZone);
  const pageCount = TOUR_PAGES.length;
  const isLastPage = pageIndex === pageCount - 1;

  function showNextPage(): void {
    setPageIndex(pageIndex + 1);
    carousel.current?.scrollTo({ index: pageIndex + 1, animated: true });
  }

  const header = (
    <HeaderBar
      leading={
        <View>
          <Badge tone="warning" label={t("sample")} />
        </View>
      }
      trailing={
        <IconButton icon={XIcon} label={t("close")} onPress={closeScreen} />
      }
    />
  );
  const footer = (
    <>
      <View
        accessible
        role="img"
        aria-label={t("page", { page: pageIndex + 1, pageCount })}
      >
        <Pagination
          count={pageCount}
          progress={progress}
          containerStyle={styles.dots}
          dotStyle={{ ...DOT, backgroundColor: colors.border }}
          activeDotStyle={{ ...DOT, backgroundColor: colors.primary }}
        />
      </View>
      <Button
        label={t(isLastPage ? "finish" : "next")}
        onPress={isLastPage ? closeScreen : showNextPage}
      />
    </>
  );

  return (
    <Screen scrollable={false} header={header} footer={footer}>
      <Carousel
        ref={carousel}
        data={[...TOUR_PAGES]}
        loop={false}
        itemSize={width}
        progress={progress}
        style={styles.carousel}
        onConfigurePanGesture={(gesture) =>
          gesture.activeOffsetX([-SWIPE_THRESHOLD, SWIPE_THRESHOLD])
        }
        onSnapToItem={setPageIndex}
        renderItem={({ item, index }) => (
          <TourPage
            page={item}
            household={household}
            isCurrent={index === pageIndex}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  carousel: { flex: 1 },
  dots: {
    justifyContent: "center",
    gap: SPACING.sm,
    paddingBottom: SPACING.sm,
  },
});
