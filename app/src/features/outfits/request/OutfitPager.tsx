import type { SuggestedOutfit } from '@lapel/domain/contracts/outfits';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { Touchable } from '../../../components/core/Touchable';
import { RADIUS, SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { OutfitCollage } from '../components/OutfitCollage';
import { useOutfitGarments } from '../useOutfitGarments';

interface PageProps {
    lockedIds: readonly string[];
    onPressGarment?(garmentId: string): void;
}

interface OutfitPagerProps extends PageProps {
    outfits: readonly SuggestedOutfit[];
    activeIndex: number;
    onChangeIndex(index: number): void;
}

function Page({
    itemIds,
    lockedIds,
    onPressGarment,
}: PageProps & { itemIds: string[] }): ReactElement {
    return (
        <OutfitCollage
            isLarge
            garments={useOutfitGarments(itemIds)}
            onPressGarment={onPressGarment && (({ id }) => onPressGarment(id))}
            getBadgeIcon={({ id }) => (lockedIds.includes(id) ? 'lock' : undefined)}
        />
    );
}

/** Full-width pages of collages. Each dot is also a button for its page. */
export function OutfitPager({
    outfits,
    activeIndex,
    onChangeIndex,
    ...pageProps
}: OutfitPagerProps): ReactElement {
    const { t } = useTranslation('outfits');
    const colours = useColours();
    const scrollView = useRef<ScrollView>(null);
    const [pageWidth, setPageWidth] = useState(useWindowDimensions().width);

    function scrollToPage(index: number): void {
        scrollView.current?.scrollTo({ x: index * pageWidth, animated: false });
    }

    return (
        <View style={styles.pager}>
            <ScrollView
                ref={scrollView}
                horizontal
                pagingEnabled
                showsHorizontalScrollIndicator={false}
                scrollEventThrottle={32}
                onLayout={({ nativeEvent: { layout } }) =>
                    layout.width > 0 && setPageWidth(layout.width)
                }
                onContentSizeChange={() => scrollToPage(activeIndex)}
                onScroll={({ nativeEvent: { contentOffset } }) =>
                    onChangeIndex(Math.max(0, Math.round(contentOffset.x / pageWidth)))
                }
            >
                {outfits.map(({ itemIds }, index) => (
                    <View
                        key={index}
                        aria-hidden={index !== activeIndex}
                        style={[styles.page, { width: pageWidth }]}
                    >
                        <Page itemIds={itemIds} {...pageProps} />
                    </View>
                ))}
            </ScrollView>
            {outfits.length > 1 && (
                <View role="tablist" style={styles.dots}>
                    {outfits.map(({ id }, index) => (
                        <Touchable
                            key={id}
                            role="tab"
                            aria-selected={index === activeIndex}
                            aria-label={t('result.position', {
                                position: index + 1,
                                total: outfits.length,
                            })}
                            style={styles.dotTarget}
                            onPress={() => {
                                onChangeIndex(index);
                                scrollToPage(index);
                            }}
                        >
                            <View
                                style={[
                                    styles.dot,
                                    {
                                        backgroundColor:
                                            index === activeIndex
                                                ? colours.primary
                                                : colours.brandSurface,
                                    },
                                ]}
                            />
                        </Touchable>
                    ))}
                </View>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    pager: { marginHorizontal: -SPACING.lg },
    page: { paddingHorizontal: SPACING.lg },
    // The touch targets overlap the gaps above and below, so that the dots take one short line.
    dots: {
        flexDirection: 'row',
        alignSelf: 'center',
        marginTop: -SPACING.sm,
        marginBottom: -SPACING.xl,
    },
    dotTarget: {
        width: TOUCH_TARGET_SIZE,
        height: TOUCH_TARGET_SIZE,
        justifyContent: 'center',
        paddingHorizontal: SPACING.xs,
    },
    dot: { height: 4, borderRadius: RADIUS.full },
});
