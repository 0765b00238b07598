import { createSwipeCards } from '@lapel/domain/stylist/swipeCards';
import type { Change } from '@lapel/domain/sync/change';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/core/Button';
import { playSelectionHaptic } from '../../../components/core/haptics';
import { IconButton } from '../../../components/core/IconButton';
import { Text } from '../../../components/core/Text';
import { useServices } from '../../../services/ServicesContext';
import { useAppDispatch } from '../../../store/hooks';
import { SPACING, TOUCH_TARGET_SIZE } from '../../../styles/metrics';
import { commitChanges } from '../../sync/syncThunks';
import { recordSwipe } from '../feedbackThunks';
import { SwipeCard } from './SwipeCard';

interface SwipeDeckProps {
    cardCount: number;
    onComplete(): void;
}

/** Fills its parent. Each answer, by gesture or button, is stored as feedback at once. */
export function SwipeDeck({ cardCount, onComplete }: SwipeDeckProps): ReactElement {
    const { t } = useTranslation(['feedback', 'common']);
    const dispatch = useAppDispatch();
    const { clock } = useServices();
    const [cards] = useState(() => createSwipeCards({ seed: clock.now(), count: cardCount }));
    const [undoStack, setUndoStack] = useState<Change[][]>([]);
    const activeIndex = undoStack.length;

    function submitAnswer(isLiked: boolean): void {
        const pieces = cards[activeIndex];
        if (pieces === undefined) {
            return;
        }
        playSelectionHaptic();
        setUndoStack([...undoStack, dispatch(recordSwipe(pieces, isLiked))]);
        if (activeIndex === cards.length - 1) {
            onComplete();
        }
    }

    function undoAnswer(): void {
        dispatch(commitChanges(undoStack.at(-1) ?? []));
        setUndoStack(undoStack.slice(0, -1));
    }

    return (
        <View style={styles.deck}>
            <View style={styles.cards}>
                {[activeIndex + 1, activeIndex].map((index) => {
                    const pieces = cards[index];
                    return (
                        pieces && (
                            <SwipeCard
                                key={index}
                                pieces={pieces}
                                isActive={index === activeIndex}
                                onAnswer={submitAnswer}
                            />
                        )
                    );
                })}
            </View>
            <View style={styles.status}>
                <IconButton
                    icon="undo-variant"
                    label={t('common:undo')}
                    isDisabled={activeIndex === 0}
                    onPress={undoAnswer}
                />
                <Text
                    variant="label"
                    colour="textSecondary"
                    aria-live="polite"
                    isCentred
                    style={styles.fill}
                >
                    {t('swipe.progress', {
                        position: Math.min(activeIndex + 1, cards.length),
                        total: cards.length,
                    })}
                </Text>
            </View>
            <View style={styles.buttons}>
                <Button
                    variant="tonal"
                    icon="close"
                    label={t('swipe.dislike')}
                    onPress={() => submitAnswer(false)}
                    style={styles.fill}
                />
                <Button
                    icon="heart-outline"
                    label={t('swipe.like')}
                    onPress={() => submitAnswer(true)}
                    style={styles.fill}
                />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    deck: { flexGrow: 1, gap: SPACING.xs },
    cards: { flexGrow: 1, minHeight: 240 },
    status: { flexDirection: 'row', alignItems: 'center', paddingRight: TOUCH_TARGET_SIZE },
    buttons: { flexDirection: 'row', gap: SPACING.md },
    fill: { flex: 1 },
});
