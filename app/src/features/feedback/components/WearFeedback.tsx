import { FEEDBACK_TAGS, type FeedbackKind, type FeedbackTag } from '@lapel/domain/outfits/feedback';
import { toggleFeedbackTag } from '@lapel/domain/outfits/feedbackTags';
import type { Outfit } from '@lapel/domain/outfits/outfit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/core/Chip';
import { playSelectionHaptic } from '../../../components/core/haptics';
import { Icon } from '../../../components/core/Icon';
import { Text } from '../../../components/core/Text';
import { Touchable } from '../../../components/core/Touchable';
import { useIsLargeText } from '../../../hooks/useIsLargeText';
import { useAppDispatch } from '../../../store/hooks';
import { RADIUS, SPACING } from '../../../styles/metrics';
import { useColours } from '../../../styles/theme';
import { useDocument } from '../../sync/syncHooks';
import { getWearFeedbackId, recordWearFeedback } from '../feedbackThunks';

const ANSWERS = [
    { kind: 'loved', icon: 'heart-outline' },
    { kind: 'fine', icon: 'emoticon-neutral-outline' },
    { kind: 'notMe', icon: 'thumb-down-outline' },
] as const;

const PRAISE_TAGS: readonly FeedbackTag[] = ['comfortable', 'compliments'];

/** Puts the tags that suit the answer first, since the row scrolls. */
function listTags(kind: FeedbackKind): FeedbackTag[] {
    const complaintTags = FEEDBACK_TAGS.filter((tag) => !PRAISE_TAGS.includes(tag));
    return kind === 'loved' ? [...PRAISE_TAGS, ...complaintTags] : [...FEEDBACK_TAGS];
}

/** One tap records the answer for the outfit's latest wear. Tags are optional and follow it. */
export function WearFeedback({ outfit }: { outfit: Outfit }): ReactElement {
    const { t } = useTranslation('feedback');
    const colours = useColours();
    const isStacked = useIsLargeText();
    const dispatch = useAppDispatch();
    const feedback = useDocument('feedback', getWearFeedbackId(outfit));
    return (
        <View style={styles.feedback}>
            <Text variant="label" weight="semiBold" aria-live="polite">
                {t(feedback ? 'thanks' : 'question')}
            </Text>
            <View role="radiogroup" style={[styles.answers, !isStacked && styles.row]}>
                {ANSWERS.map(({ kind, icon }) => {
                    const isSelected = feedback?.kind === kind;
                    const colour = isSelected ? 'onPrimary' : 'primary';
                    const backgroundColor = isSelected ? colours.primary : colours.primaryContainer;
                    return (
                        <Touchable
                            key={kind}
                            role="radio"
                            aria-checked={isSelected}
                            style={[
                                styles.answer,
                                isStacked ? styles.stackedAnswer : styles.fill,
                                { backgroundColor },
                            ]}
                            onPress={() => {
                                playSelectionHaptic();
                                dispatch(
                                    recordWearFeedback(outfit, {
                                        kind,
                                        tags: feedback?.tags ?? [],
                                    }),
                                );
                            }}
                        >
                            <Icon name={icon} colour={colour} />
                            <Text variant="caption" weight="medium" colour={colour} isCentred>
                                {t(`kinds.${kind}`)}
                            </Text>
                        </Touchable>
                    );
                })}
            </View>
            {feedback && (
                <ChipRow>
                    {listTags(feedback.kind).map((tag) => (
                        <Chip
                            key={tag}
                            label={t(`tags.${tag}`)}
                            isSelected={feedback.tags.includes(tag)}
                            onPress={() => {
                                const tags = toggleFeedbackTag(feedback.tags, tag);
                                dispatch(recordWearFeedback(outfit, { kind: feedback.kind, tags }));
                            }}
                        />
                    ))}
                </ChipRow>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    feedback: { gap: SPACING.sm },
    answers: { gap: SPACING.sm },
    row: { flexDirection: 'row' },
    fill: { flex: 1 },
    stackedAnswer: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm },
    answer: {
        alignItems: 'center',
        paddingVertical: SPACING.sm,
        paddingHorizontal: SPACING.xs,
        borderRadius: RADIUS.control,
    },
});
