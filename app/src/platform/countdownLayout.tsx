import { HStack, Image, ProgressView, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
    activityBackgroundTint,
    font,
    foregroundStyle,
    frame,
    labelsHidden,
    lineLimit,
    monospacedDigit,
    multilineTextAlignment,
    padding,
    tint,
} from '@expo/ui/swift-ui/modifiers';
import type { LiveActivityEnvironment, LiveActivityLayout } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { Countdown } from '../services/LockScreenTimer';

export interface CountdownLayoutProps {
    countdown: Countdown;
    colours: { background: string; text: string; textSecondary: string; primary: string };
}

/**
 * Babel turns this function into a string, which the widget extension evaluates. It can use only
 * its parameters and the `@expo/ui` exports, and no syntax that compiles to a Babel helper.
 */
export function renderCountdownLayout(
    { countdown, colours }: CountdownLayoutProps,
    { isStale }: LiveActivityEnvironment,
): LiveActivityLayout {
    'widget';
    const interval = { lower: new Date(countdown.startedAt), upper: new Date(countdown.endsAt) };
    const renderIcon = (size: number): ReactElement => (
        <Image
            systemName={isStale ? 'checkmark.circle.fill' : 'washer.fill'}
            size={size}
            color={colours.primary}
        />
    );
    // A timer text takes all the width on offer, so it needs a frame.
    const renderTimer = (size: number, width: number): ReactElement => (
        <Text
            timerInterval={interval}
            countsDown
            modifiers={[
                font({ size, weight: 'semibold', design: 'rounded' }),
                monospacedDigit(),
                foregroundStyle(colours.primary),
                multilineTextAlignment('trailing'),
                frame({ width, alignment: 'trailing' }),
            ]}
        />
    );
    const labels = (
        <VStack alignment="leading" spacing={2}>
            <Text
                modifiers={[
                    font({ size: 17, weight: 'semibold' }),
                    foregroundStyle(colours.text),
                    lineLimit(1),
                ]}
            >
                {countdown.title}
            </Text>
            <Text
                modifiers={[
                    font({ size: 14 }),
                    foregroundStyle(colours.textSecondary),
                    lineLimit(2),
                ]}
            >
                {isStale ? countdown.endedBody : countdown.body}
            </Text>
        </VStack>
    );
    return {
        banner: (
            <VStack
                spacing={12}
                modifiers={[padding({ all: 16 }), activityBackgroundTint(colours.background)]}
            >
                <HStack spacing={12}>
                    {renderIcon(30)}
                    {labels}
                    <Spacer />
                    {renderTimer(28, 112)}
                </HStack>
                <ProgressView
                    timerInterval={interval}
                    countsDown={false}
                    modifiers={[tint(colours.primary), labelsHidden()]}
                />
            </VStack>
        ),
        compactLeading: renderIcon(16),
        compactTrailing: renderTimer(14, 58),
        minimal: renderIcon(16),
        expandedLeading: renderIcon(30),
        expandedTrailing: renderTimer(22, 90),
        expandedBottom: labels,
    };
}
